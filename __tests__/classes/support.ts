import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {addClassFixtures} from '../../dev/fakes/fixtures/classes';
import {advanceTime} from '../support/app';

export const createClassServices = fixtures => {
  const services = createFakeServices();
  addClassFixtures(services.api, fixtures);
  return services;
};

export const pressControl = async (role, name) => {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime(100);
};
