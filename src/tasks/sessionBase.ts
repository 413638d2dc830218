import {membershipRoutes} from '@chalkspot/core/membership/contract';
import type {QueryClient} from '@tanstack/react-query';
import type {i18n as I18n} from 'i18next';
import {
  type ApiClient,
  type ApiClientListeners,
  createApiClient,
} from '../api/client';
import {createQueryClient, persistQueryCache} from '../api/queryCache';
import {invalidateRoutes} from '../api/routeQueries';
import type {Transport} from '../api/transport';
import type {Services} from '../services';
import type {PushService} from '../services/push';
import {createMemberRecords, type MemberRecords} from '../stores/memberRecords';
import {createMemoryStorage} from '../stores/memoryStorage';
import type {NetworkStore} from '../stores/networkStore';
import type {Account, AccountSnapshot} from '../stores/savedAccount';
import {createPushService} from './push';

/** What exists whether or not a member is signed in. */
export interface Environment {
  services: Services;
  network: NetworkStore;
  transport: Transport;
  i18n: I18n;
}

/** One member's client, cache and storage, on which the stores of each area are built. */
export interface SessionBase extends Environment {
  snapshot: AccountSnapshot;
  /** True for a lapsed member's sign-in, which is held in memory only. */
  isTemporary: boolean;
  api: ApiClient;
  queryClient: QueryClient;
  records: MemberRecords;
  push: PushService;
  close(): void;
}

export type SessionListeners = Omit<ApiClientListeners, 'onMembershipLapsed'>;

export const openSessionBase = async (
  environment: Environment,
  {snapshot, tokens}: Account,
  listeners: SessionListeners,
): Promise<SessionBase> => {
  const {services, transport, network} = environment;
  const isTemporary = tokens.refreshToken === undefined;
  const storage = isTemporary ? createMemoryStorage() : services.storage;
  const queryClient = createQueryClient();
  const stopPersisting = await persistQueryCache(
    queryClient,
    storage,
    snapshot.member.id,
  );
  const api = createApiClient(transport, tokens, {
    ...listeners,
    onMembershipLapsed: () =>
      invalidateRoutes(queryClient, [membershipRoutes.getMembership]),
  });
  return {
    ...environment,
    snapshot,
    isTemporary,
    api,
    queryClient,
    records: createMemberRecords(storage, snapshot.member.id),
    push: createPushService(api, services, network),
    close: () => {
      api.close();
      stopPersisting();
    },
  };
};
