import {buildLink} from '@chalkspot/core/links';
import type {Unsubscribe} from '../../services/unsubscribe';
import {createSerialQueue} from '../../stores/serialQueue';
import type {MemberSession} from '../memberSession';

const REST_ALERT_ID = 'rest-timer';

/** Keeps one scheduled notification in step with the running rest. */
export const startRestAlert = ({
  workouts,
  push,
  i18n,
  services,
}: MemberSession): Unsubscribe => {
  const draftStore = workouts.drafts.active;

  const updateAlert = (): Promise<void> => {
    const rest = draftStore.getState().draft?.rest;
    return rest && rest.endsAtMs > Date.now()
      ? push.schedule({
          id: REST_ALERT_ID,
          title: i18n.t('workouts.rest.alertTitle'),
          body: i18n.t('workouts.rest.alertBody'),
          link: buildLink('workout'),
          triggerAtMs: rest.endsAtMs,
        })
      : push.cancelScheduled(REST_ALERT_ID);
  };
  // Serial, so that a Skip right after a tick cannot overtake the scheduling.
  const runSerially = createSerialQueue();
  const queueAlertUpdate = (): void => {
    runSerially(updateAlert).catch(services.crashReporter.reportError);
  };

  queueAlertUpdate();
  return draftStore.subscribe((state, previousState) => {
    if (state.draft?.rest !== previousState.draft?.rest) {
      queueAlertUpdate();
    }
  });
};
