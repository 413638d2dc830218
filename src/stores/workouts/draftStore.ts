import {
  type Draft,
  type DraftEntry,
  draftSchema,
  findLimitError,
} from '@chalkspot/core/workouts/draft';
import {updateEntry} from '@chalkspot/core/workouts/draftEdits';
import type {SetField} from '@chalkspot/core/workouts/setValues';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {MemberRecords} from '../memberRecords';

/** The field that the steppers and the keyboard edit. */
export interface FieldSelection {
  entryId: string;
  setId: string;
  field: SetField;
  /** Fixed on selection, so that an intermediate value never captures another row. */
  carrySetIds: string[];
  /** The text on selection. The carry rows return to it while the typed text is invalid. */
  initialText: string;
  isTyping: boolean;
  /** True when a refused tick selected the field, so that an empty one shows its error too. */
  isRequired: boolean;
}

export interface DraftState {
  draft: Draft | null;
  selection: FieldSelection | null;
  /** False when the last write of `draft` failed. */
  isStored: boolean;
}

/** A draft that is written to storage on every edit. */
export interface DraftStore extends StoreApi<DraftState> {
  /** Replaces the draft, or clears it with null. */
  setDraft(draft: Draft | null): void;
  /** Returns a message, and changes nothing, when the result exceeds a size limit. */
  editDraft(edit: (draft: Draft) => Draft): string | undefined;
  editEntry(
    entryId: string,
    edit: (entry: DraftEntry) => DraftEntry,
  ): string | undefined;
  retryFailedWrite(): void;
}

export const openDraftStore = async (
  records: MemberRecords,
  recordName: string,
): Promise<DraftStore> => {
  const storedDraft = await records.readRecord(recordName, draftSchema);
  const store = createStore<DraftState>(() => ({
    draft: storedDraft ?? null,
    selection: null,
    isStored: true,
  }));

  const writeDraft = async (): Promise<void> => {
    const {draft} = store.getState();
    if (!draft) {
      await records.removeRecord(recordName);
      return;
    }
    const isStored = await records.writeRecord(recordName, draft);
    if (isStored !== store.getState().isStored) {
      store.setState({isStored});
    }
  };

  let isWriteScheduled = false;
  // A microtask, so that the several edits of one tap share a write.
  const scheduleWrite = (): void => {
    if (!isWriteScheduled) {
      isWriteScheduled = true;
      Promise.resolve().then(() => {
        isWriteScheduled = false;
        return writeDraft();
      });
    }
  };

  const editDraft: DraftStore['editDraft'] = edit => {
    const {draft} = store.getState();
    if (!draft) {
      return undefined;
    }
    const editedDraft = {...edit(draft), isEdited: true};
    const limitError = findLimitError(editedDraft);
    if (!limitError) {
      store.setState({draft: editedDraft});
      scheduleWrite();
    }
    return limitError;
  };

  return {
    ...store,
    editDraft,
    editEntry: (entryId, edit) =>
      editDraft(draft => updateEntry(draft, entryId, edit)),
    setDraft: draft => {
      store.setState({draft, selection: null});
      scheduleWrite();
    },
    retryFailedWrite: () => {
      if (!store.getState().isStored) {
        scheduleWrite();
      }
    },
  };
};
