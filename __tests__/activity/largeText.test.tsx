import {activityRoutes} from '@chalkspot/core/activity/contract';
import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {leaderboardFixture} from '../../dev/fakes/fixtures/activity';
import {renderSignedInApp} from '../support/app';
import {pressControl} from '../support/controls';

test('at 200% text, the leader gets a row instead of the podium', async () => {
  Dimensions.set({window: {...Dimensions.get('window'), fontScale: 2}});
  const {services} = await renderSignedInApp();
  services.api.setResponder(activityRoutes.getLeaderboard, () => ({
    ...leaderboardFixture,
    items: [{rank: 1, name: 'Sam K.', steps: 58_902, isMe: false}],
  }));

  await pressControl('tab', 'Activity');
  await pressControl('tab', 'Leaderboard');

  expect(screen.getByText('Sam K.')).toBeOnTheScreen();
  expect(screen.queryByText('1. Sam K.')).toBeNull();
});
