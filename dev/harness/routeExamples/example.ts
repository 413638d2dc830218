import type {Credentials} from '@chalkspot/core/auth/contract';
import type {
  AnyRouteInput,
  Route,
  RouteInput,
} from '@chalkspot/core/contract/route';
import type {CalendarDate} from '@chalkspot/core/time';
import type {HttpClient} from '../httpClient';
import type {Mailbox} from '../mailbox';

/** A gym that bills in EUR, and one of its active members. */
export interface Scenario {
  serverUrl: string;
  now: Date;
  today: CalendarDate;
  mailbox: Mailbox;
  branchId: string;
  office: HttpClient;
  member: HttpClient & {
    id: string;
    membershipId: string;
    credentials: Credentials;
  };
}

export interface ExampleInput extends AnyRouteInput {
  headers?: Record<string, string>;
}

export interface RouteExample {
  /** The method and path, such as `GET /invoices/:id`. */
  name: string;
  route: Route;
  /** Creates the records that the route reads or changes, and returns an input that succeeds. */
  prepareInput(scenario: Scenario): Promise<ExampleInput>;
}

export const getRouteName = ({method, path}: Route): string =>
  `${method} ${path}`;

export const defineExample = <R extends Route>(
  route: R,
  prepareInput: (
    scenario: Scenario,
  ) => Promise<NoInfer<RouteInput<R>> & Pick<ExampleInput, 'headers'>>,
): RouteExample => ({
  name: getRouteName(route),
  route,
  prepareInput: prepareInput as RouteExample['prepareInput'],
});

/** Defines the example of a route that needs no input. */
export const defineEmptyExample = (
  route: Route,
  createRecords?: (scenario: Scenario) => Promise<unknown>,
): RouteExample => ({
  name: getRouteName(route),
  route,
  prepareInput: async scenario => {
    await createRecords?.(scenario);
    return {};
  },
});
