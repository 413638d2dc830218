import {ACTIVITY_METRICS} from '@chalkspot/core/activity/days';
import {getLocalDate} from '@chalkspot/core/time';
import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import type {HealthAccess, HealthService} from '../../../src/services/health';
import {
  buildSampleTotals,
  PHONE_OWNER_SEED,
} from '../../demo/activity/sampleTotals';
import {type Controls, controls} from '../controls';
import {showSystemSheet} from '../system/systemSheetStore';

const ACCESS_BY_PERMISSION: Record<Controls['healthPermission'], HealthAccess> =
  {
    notAsked: 'notGranted',
    denied: 'notGranted',
    granted: 'granted',
    grantedWithoutData: 'granted',
    installRequired: 'installRequired',
    unavailable: 'unavailable',
  };

const showPermissionSheet = async (title: string): Promise<void> => {
  const choice = await showSystemSheet({
    title,
    message: 'Allow Chalkspot to read steps, active calories and exercise?',
    choices: ['Allow', 'Don’t allow'],
  });
  controls.setState({
    healthPermission: choice === 'Allow' ? 'granted' : 'denied',
  });
};

export const healthService: HealthService = {
  source: 'healthConnect',
  getAccess: async () =>
    ACCESS_BY_PERMISSION[controls.getState().healthPermission],
  requestAccess: async () => {
    if (controls.getState().healthPermission === 'notAsked') {
      await showPermissionSheet('Health access');
    }
  },
  listReadings: async (start, end) => {
    if (controls.getState().healthPermission !== 'granted') {
      return [];
    }
    const dates = eachDayOfInterval({start, end})
      .slice(0, -1)
      .map(getLocalDate);
    return dates.flatMap(date => {
      const totals = buildSampleTotals(PHONE_OWNER_SEED, date, new Date());
      return ACTIVITY_METRICS.map(metric => ({
        date,
        metric,
        value: totals[metric],
      }));
    });
  },
  openSettings: () => showPermissionSheet('Health settings'),
};
