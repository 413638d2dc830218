import {
  type DraftEntry,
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
import {parseSetField, stepSetField} from '@chalkspot/core/workouts/setValues';
import type {DraftStore, FieldSelection} from './draftStore';

type SetAddress = Pick<FieldSelection, 'entryId' | 'setId'>;

export type FieldAddress = SetAddress & Pick<FieldSelection, 'field'>;

const findEntry = (
  store: DraftStore,
  entryId: string,
): DraftEntry | undefined =>
  store.getState().draft?.entries.find(({id}) => id === entryId);

const findSet = (
  store: DraftStore,
  {entryId, setId}: SetAddress,
): DraftSet | undefined =>
  findEntry(store, entryId)?.sets.find(({id}) => id === setId);

export const selectField = (
  store: DraftStore,
  address: FieldAddress,
  {isTyping = false, isRequired = false} = {},
): void => {
  const {selection} = store.getState();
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
  const entry = findEntry(store, entryId);
  const carrySetIds =
    entry && field === 'weight' ? listCarrySetIds(entry, setId) : [];
  const initialText = findSet(store, address)?.[field] ?? '';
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

export const stepSelectedField = (store: DraftStore, delta: number): void => {
  const {selection} = store.getState();
  const set = selection && findSet(store, selection);
  if (set) {
    setSelectedText(
      store,
      stepSetField(selection.field, set[selection.field], delta),
    );
  }
};

/** Ticks or unticks a set, and returns whether it is now done. An invalid field is selected instead of ticking. */
export const toggleSetDone = (
  store: DraftStore,
  address: SetAddress,
): boolean => {
  const {entryId} = address;
  const set = findSet(store, address);
  if (!set) {
    return false;
  }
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
