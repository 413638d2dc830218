import {
  type Draft,
  findInvalidField,
  isSetDone,
  listDraftSets,
} from '@chalkspot/core/workouts/draft';
import type {WorkoutContent} from '@chalkspot/core/workouts/workoutSchemas';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../../contexts/SessionContext';
import {useToast} from '../../../contexts/ToastContext';
import type {DraftSlot} from '../../../routes';
import {
  type FieldAddress,
  selectField,
} from '../../../stores/workouts/setEditing';
import {submitDraft} from '../../../tasks/workouts/submitDraft';

/** Each function tells the member why when it returns undefined. */
interface DraftSubmission {
  getValidDraft(): Draft | undefined;
  saveWorkout(finishTime: Date): Promise<WorkoutContent | undefined>;
}

const listInvalidDoneFields = (draft: Draft): FieldAddress[] =>
  draft.entries.flatMap(entry =>
    entry.sets.filter(isSetDone).flatMap(set => {
      const field = findInvalidField(set);
      return field ? {entryId: entry.id, setId: set.id, field} : [];
    }),
  );

export const useDraftSubmission = (slot: DraftSlot): DraftSubmission => {
  const {t} = useTranslation();
  const session = useSession();
  const {showToast, hideToast} = useToast();
  const store = session.workouts.drafts[slot];
  return {
    getValidDraft: () => {
      const {draft} = store.getState();
      store.setState({selection: null});
      if (!draft || !listDraftSets(draft).some(isSetDone)) {
        showToast({tone: 'info', message: t('workouts.finish.nothingDone')});
        return undefined;
      }
      const [invalidField] = listInvalidDoneFields(draft);
      if (invalidField) {
        selectField(store, invalidField);
        showToast({tone: 'bad', message: t('workouts.finish.invalidSet')});
        return undefined;
      }
      hideToast();
      return draft;
    },
    saveWorkout: async finishTime => {
      const workout = await submitDraft(session, store, finishTime);
      if (!workout) {
        showToast({tone: 'bad', message: t('workouts.storeFailed')});
      }
      return workout;
    },
  };
};
