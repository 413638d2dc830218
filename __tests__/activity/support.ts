import {activityRoutes} from '@chalkspot/core/activity/contract';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {getLocalDate} from '@chalkspot/core/time';

export const buildStepReading = value => ({
  date: getLocalDate(new Date()),
  metric: 'steps',
  value,
});

/** Returns services with 6,240 readable steps today, and a fake API that stores uploaded days. */
export const createServicesWithSteps = () => {
  const services = createFakeServices();
  const daysByDate = new Map();
  services.health.access = 'granted';
  services.health.readings = [buildStepReading(6240)];
  services.api.setResponder(activityRoutes.putActivity, ({params, body}) => {
    daysByDate.set(params.date, {...params, ...body});
    return daysByDate.get(params.date);
  });
  services.api.setResponder(activityRoutes.listActivity, () => ({
    items: [...daysByDate.values()],
    nextCursor: null,
  }));
  return services;
};
