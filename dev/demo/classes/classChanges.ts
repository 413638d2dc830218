import {
  classOfficeRoutes,
  type OfficeClass,
} from '@chalkspot/core/classes/contract';
import {addMinutes} from 'date-fns/addMinutes';
import type {Demo} from '../demo';

const POSTPONEMENT_MIN = 30;

/** Changes a class as the back office would, and returns what it did. */
export type ClassChange = (
  demo: Demo,
  session: OfficeClass & {id: string},
) => Promise<string>;

export const addSeat: ClassChange = async ({office}, {id, ...fields}) => {
  await office.callRoute(classOfficeRoutes.putClass, {
    params: {id},
    body: {...fields, capacity: fields.capacity + 1},
  });
  return `Added a seat to ${fields.name}.`;
};

export const postponeClass: ClassChange = async ({office}, {id, ...fields}) => {
  const startsAt = addMinutes(fields.startsAt, POSTPONEMENT_MIN).toISOString();
  await office.callRoute(classOfficeRoutes.putClass, {
    params: {id},
    body: {...fields, startsAt},
  });
  return `${fields.name} now starts ${POSTPONEMENT_MIN} minutes later.`;
};

export const cancelClass: ClassChange = async ({office}, {id, name}) => {
  await office.callRoute(classOfficeRoutes.cancelClass, {params: {id}});
  return `Cancelled ${name}.`;
};
