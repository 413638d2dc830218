import type {Account} from '../stores/savedAccount';
import {
  type Environment,
  openSessionBase,
  type SessionBase,
  type SessionListeners,
} from './sessionBase';

/** Everything that belongs to the signed-in member. Nothing in it is reused for the next one. */
export type MemberSession = SessionBase;

export const openMemberSession = (
  environment: Environment,
  account: Account,
  listeners: SessionListeners,
): Promise<MemberSession> => openSessionBase(environment, account, listeners);
