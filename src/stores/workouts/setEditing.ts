import {
  type DraftSet,
  findInvalidField,
  isSetDone,
} from '@chalkspot/core/workouts/draft';
import {resetStaleStart} from '@chalkspot/core/workouts/draftCreation';
import {
  listCarrySetIds,
  updateEntry,
  updateSets,
} from '@chalkspot/core/workouts/draftEdits';
import {parseSetField} from '@chalkspot/core/workouts/setValues';
import type {DraftStore, FieldSelection} from './draftStore';

export type FieldAddress = Pick<FieldSelection, 'entryId' | 'setId' | 'field'>;

export const selectField = (
  store: DraftStore,
  address: FieldAddress,
  {isTyping = false, isRequired = false} = {},
): void => {
  const {draft, selection} = store.getState();
  const {entryId, setId, field} = address;
  if (selection?.setId === setId && selection.field === field) {
    store.setState({
      selection: {
        ...selection,
        isTyping,
        isRequired: isRequired || selection.isRequired,
      },
    });
    return;
  }
  const entry = draft?.entries.find(({id}) => id === entryId);
  const carrySetIds =
    entry && field === 'weight' ? listCarrySetIds(entry, setId) : [];
  const initialText = entry?.sets.find(({id}) => id === setId)?.[field] ?? '';
  store.setState({
    selection: {
      entryId,
      setId,
      field,
      carrySetIds,
      initialText,
      isTyping,
      isRequired,
    },
  });
};

export const stopTyping = (store: DraftStore): void => {
  const {selection} = store.getState();
  if (selection?.isTyping) {
    selectField(store, selection);
  }
};

/** Writes `text` to the selected field and to the rows that it carries to. */
export const setSelectedText = (store: DraftStore, text: string): void => {
  const {selection} = store.getState();
  if (selection) {
    const {entryId, setId, field, carrySetIds, initialText} = selection;
    const carriedText = String(parseSetField(field, text).value ?? initialText);
    store.editEntry(entryId, entry =>
      updateSets(updateSets(entry, [setId], {[field]: text}), carrySetIds, {
        [field]: carriedText,
      }),
    );
  }
};

/** Ticks or unticks `set`, and returns whether it is now done. An invalid field is selected instead of ticking. */
export const toggleSetDone = (
  store: DraftStore,
  entryId: string,
  set: DraftSet,
): boolean => {
  if (isSetDone(set)) {
    store.editEntry(entryId, entry =>
      updateSets(entry, [set.id], {doneAtMs: null}),
    );
    return false;
  }
  const field = findInvalidField(set);
  if (field) {
    selectField(
      store,
      {entryId, setId: set.id, field},
      {isTyping: true, isRequired: true},
    );
    return false;
  }
  const now = new Date();
  const changes = {
    weight: String(parseSetField('weight', set.weight).value),
    reps: String(parseSetField('reps', set.reps).value),
    doneAtMs: now.getTime(),
  };
  store.setState({selection: null});
  store.editDraft(draft =>
    updateEntry(resetStaleStart(draft, now), entryId, entry =>
      updateSets(entry, [set.id], changes),
    ),
  );
  return true;
};
