import {documentRoutes} from '@chalkspot/core/documents/contract';
import {type PagedRouteQueryResult, usePagedRouteQuery} from './routeHooks';

export const useDocuments = (): PagedRouteQueryResult<
  typeof documentRoutes.listDocuments
> => usePagedRouteQuery(documentRoutes.listDocuments, {query: {}});
