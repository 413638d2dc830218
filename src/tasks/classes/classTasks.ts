import type {Unsubscribe} from '../../services/unsubscribe';
import type {MemberSession} from '../memberSession';
import {combineUnsubscribes} from '../syncTriggers';
import {startReminders} from './reminders';
import {startSchedulePrefetch} from './schedulePrefetch';

export const startClassTasks = (session: MemberSession): Unsubscribe =>
  combineUnsubscribes([
    startReminders(session),
    startSchedulePrefetch(session),
  ]);
