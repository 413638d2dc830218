import {billingRoutes} from '@chalkspot/core/billing/contract';
import {matchesInvoiceFilter} from '@chalkspot/core/billing/invoices';
import type {
  Invoice,
  InvoiceFilter,
  InvoicePage,
} from '@chalkspot/core/billing/schemas';
import type {InfiniteData, QueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {createRouteQuery, getRouteKey} from '../../api/routeQueries';
import {useSession} from '../../contexts/SessionContext';
import {WALLET_ROUTES} from '../../tasks/billing/billingService';
import {
  type PagedRouteQueryResult,
  type RouteMutationResult,
  type RouteQueryResult,
  usePagedRouteQuery,
  useRouteMutation,
  useRouteQuery,
} from '../routeHooks';
import {MEMORY_ONLY_OPTIONS} from './queryOptions';

const {getSummary, listInvoices, getInvoice, payInvoice, getStatement} =
  billingRoutes;

interface InvoiceList extends PagedRouteQueryResult<typeof listInvoices> {
  monthTotals: InvoicePage['monthTotals'];
  /** True when `items` were filtered on the phone, from only part of the history. */
  isIncomplete: boolean;
}

export const useBillingSummary = (): RouteQueryResult<typeof getSummary> =>
  useRouteQuery(getSummary, {});

/** A month that spans two pages has its totals on both. */
const listMonthTotals = (pages: InvoicePage[]): InvoicePage['monthTotals'] => {
  const totals = pages.flatMap(page => page.monthTotals);
  return [
    ...new Map(
      totals.map(total => [total.month + total.currency, total]),
    ).values(),
  ];
};

/** Until the server answers for `filter`, the cached unfiltered list is filtered on the phone. */
export const useInvoices = (filter: InvoiceFilter): InvoiceList => {
  const unfiltered = usePagedRouteQuery(listInvoices, {query: {}});
  const {query, items} = usePagedRouteQuery(
    listInvoices,
    {query: filter},
    filter.search ? MEMORY_ONLY_OPTIONS : {},
  );
  if (query.data) {
    return {
      query,
      items,
      monthTotals: listMonthTotals(query.data.pages),
      isIncomplete: false,
    };
  }
  return {
    query: {...query, dataUpdatedAt: unfiltered.query.dataUpdatedAt},
    items: unfiltered.items.filter(invoice =>
      matchesInvoiceFilter(invoice, filter),
    ),
    monthTotals: [],
    isIncomplete: unfiltered.query.hasNextPage,
  };
};

/** Returns the most recently fetched copy of the invoice in any cached list. */
const findListedInvoice = (
  queryClient: QueryClient,
  id: string,
): {data: Invoice; dataUpdatedAt: number} | undefined =>
  queryClient
    .getQueriesData<InfiniteData<InvoicePage>>({
      queryKey: getRouteKey(listInvoices),
    })
    .flatMap(([queryKey, list]) => {
      const data = list?.pages
        .flatMap(page => page.items)
        .find(invoice => invoice.id === id);
      const dataUpdatedAt =
        queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      return data ? {data, dataUpdatedAt} : [];
    })
    .sort((left, right) => right.dataUpdatedAt - left.dataUpdatedAt)[0];

/** Lists hold whole invoices, so a listed one opens at once and offline. */
export const useInvoice = (
  id: string,
): Omit<RouteQueryResult<typeof getInvoice>, 'data'> & {
  data: Invoice | undefined;
} => {
  const {queryClient} = useSession();
  const query = useRouteQuery(getInvoice, {params: {id}});
  const listed = useMemo(
    () => findListedInvoice(queryClient, id),
    [queryClient, id],
  );
  return listed && listed.dataUpdatedAt > query.dataUpdatedAt
    ? {...query, ...listed}
    : query;
};

export const usePayInvoice = (): RouteMutationResult<typeof payInvoice> => {
  const {api, queryClient} = useSession();
  return useRouteMutation(payInvoice, {
    invalidates: [
      ...WALLET_ROUTES,
      getSummary,
      listInvoices,
      getInvoice,
      getStatement,
    ],
    onSuccess: (invoice, {params}) =>
      queryClient.setQueryData(
        createRouteQuery(api, getInvoice, {params}).queryKey,
        invoice,
      ),
  });
};
