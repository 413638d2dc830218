import {reviewRoutes} from '@chalkspot/core/reviews/contract';
import {act, screen} from '@testing-library/react-native';
import Home from '../../src/screens/home/Home';
import {renderSignedInApp} from '../support/app';
import {pressControl} from './support';

test('Review without params sends a review of the gym', async () => {
  const {services} = await renderSignedInApp();
  services.api.setResponder(reviewRoutes.createReview, ({body}) => body);
  await act(async () =>
    screen.UNSAFE_getByType(Home).props.navigation.navigate('Review'),
  );
  expect(
    screen.getByText('How do you like Northside Fitness?'),
  ).toBeOnTheScreen();

  await pressControl('radio', '4 stars');
  await pressControl('button', 'Send review');

  const requests = services.api.listRequests(reviewRoutes.createReview);
  expect(requests.map(({body}) => body)).toEqual([{rating: 4, text: ''}]);
});
