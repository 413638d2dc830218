import type {DailyActivity} from '@chalkspot/core/activity/contract';

export interface ActivityTables {
  dailyActivity: DailyActivity;
  weeklySteps: {
    memberId: string;
    gymId: string;
    weekStart: string;
    steps: number;
    isListed: boolean;
  };
}
