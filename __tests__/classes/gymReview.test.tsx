import {reviewRoutes} from '@chalkspot/core/reviews/contract';
import {screen} from '@testing-library/react-native';
import {renderSignedInApp} from '../support/app';
import {pressControl} from '../support/controls';

test('Review the gym sends a review without a class', async () => {
  const {services} = await renderSignedInApp();
  services.api.setResponder(reviewRoutes.createReview, ({body}) => body);
  await pressControl('tab', 'More');
  await pressControl('button', 'Review the gym');
  expect(
    screen.getByText('How do you like Northside Fitness?'),
  ).toBeOnTheScreen();

  await pressControl('radio', '4 stars');
  await pressControl('button', 'Send review');

  const requests = services.api.listRequests(reviewRoutes.createReview);
  expect(requests.map(({body}) => body)).toEqual([{rating: 4, text: ''}]);
});
