import type {Unsubscribe} from '../../services/unsubscribe';
import type {MemberSession} from '../memberSession';
import {combineUnsubscribes} from '../syncTriggers';

export const startClassTasks = (_session: MemberSession): Unsubscribe =>
  combineUnsubscribes([]);
