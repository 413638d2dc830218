import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime} from './app';

export const pressControl = async (role, name) => {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime(100);
};
