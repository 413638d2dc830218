import {billingRoutes} from '@chalkspot/core/billing/contract';
import type {DateRange} from '@chalkspot/core/billing/schemas';
import {type RouteQueryResult, useRouteQuery} from '../routeHooks';
import {MEMORY_ONLY_OPTIONS} from './queryOptions';

/** Only whole years are kept for offline use. */
export const useStatement = (
  range: DateRange,
): RouteQueryResult<typeof billingRoutes.getStatement> => {
  const coversWholeYears =
    range.from.endsWith('-01-01') && range.to.endsWith('-12-31');
  return useRouteQuery(
    billingRoutes.getStatement,
    {query: range},
    coversWholeYears ? {} : MEMORY_ONLY_OPTIONS,
  );
};
