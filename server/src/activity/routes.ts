import {activityRoutes} from '@chalkspot/core/activity/contract';
import type {ServerContext} from '../context';
import type {Router} from '../http/router';
import {listDailyActivity, saveDailyActivity} from './dailyActivity';
import {getLeaderboard} from './leaderboard';

export const registerActivityRoutes = (
  router: Router,
  {database: {db}}: ServerContext,
): void => {
  router.addRoute(activityRoutes.listActivity, ({caller, query}) =>
    listDailyActivity(db, caller.memberId, query.cursor),
  );
  router.addRoute(activityRoutes.putActivity, ({caller, params, body}) =>
    saveDailyActivity(db, caller, params.date, body),
  );
  router.addRoute(activityRoutes.getLeaderboard, ({caller}) =>
    getLeaderboard(db, caller),
  );
};
