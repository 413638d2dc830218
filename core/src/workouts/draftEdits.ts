import {type Draft, type DraftEntry, type DraftSet, isSetDone} from './draft';
import type {ResultSet} from './exerciseSchemas';
import type {Target} from './programSchemas';
import {parseSetField} from './setValues';

export interface NumberedSet {
  set: DraftSet;
  /** Counts from 1, separately for warm-ups and working sets. */
  setNumber: number;
  /** The set with the same number last time. */
  lastSet?: ResultSet;
}

const insertItem = <Item>(
  items: readonly Item[],
  index: number,
  item: Item,
): Item[] => [...items.slice(0, index), item, ...items.slice(index)];

/** Like every edit here, it keeps the identity of the entries and sets that it does not change. */
export const updateEntry = (
  draft: Draft,
  entryId: string,
  update: (entry: DraftEntry) => DraftEntry,
): Draft => ({
  ...draft,
  entries: draft.entries.map(entry =>
    entry.id === entryId ? update(entry) : entry,
  ),
});

export const insertEntry = (
  draft: Draft,
  entry: DraftEntry,
  index = draft.entries.length,
): Draft => ({
  ...draft,
  entries: insertItem(draft.entries, index, entry),
});

export const removeEntry = (draft: Draft, entryId: string): Draft => ({
  ...draft,
  entries: draft.entries.filter(entry => entry.id !== entryId),
});

export const moveEntry = (
  draft: Draft,
  entry: DraftEntry,
  index: number,
): Draft => insertEntry(removeEntry(draft, entry.id), entry, index);

/**
 * Replaces an entry with one that takes over the target's remaining sets and its
 * reps. Done sets stay under the exercise that they were done with.
 */
export const swapEntry = (
  draft: Draft,
  entryId: string,
  createReplacement: (target: Target | null) => DraftEntry,
): Draft => ({
  ...draft,
  entries: draft.entries.flatMap(entry => {
    if (entry.id !== entryId) {
      return entry;
    }
    const {target} = entry;
    const doneSets = entry.sets.filter(isSetDone);
    const workingSetCount = doneSets.filter(set => !set.warmUp).length;
    const replacement = createReplacement(
      target && {
        sets: Math.max(target.sets - workingSetCount, 1),
        reps: target.reps,
        weightKg: null,
      },
    );
    return doneSets.length > 0
      ? [{...entry, sets: doneSets}, replacement]
      : replacement;
  }),
});

export const updateSets = (
  entry: DraftEntry,
  setIds: readonly string[],
  changes: Partial<DraftSet>,
): DraftEntry => ({
  ...entry,
  sets: entry.sets.map(set =>
    setIds.includes(set.id) ? {...set, ...changes} : set,
  ),
});

export const insertSet = (
  entry: DraftEntry,
  set: DraftSet,
  index: number,
): DraftEntry => ({
  ...entry,
  sets: insertItem(entry.sets, index, set),
});

/** Adds an unticked working set with the numbers of the last row. */
export const appendSet = (entry: DraftEntry, setId: string): DraftEntry => {
  const {weight = '', reps = ''} = entry.sets.at(-1) ?? {};
  return insertSet(
    entry,
    {id: setId, weight, reps, warmUp: false, doneAtMs: null},
    entry.sets.length,
  );
};

export const removeSet = (entry: DraftEntry, setId: string): DraftEntry => ({
  ...entry,
  sets: entry.sets.filter(set => set.id !== setId),
});

const normalizeWeight = ({weight}: DraftSet): number | string =>
  parseSetField('weight', weight).value ?? weight;

/** Returns the later unticked sets with the same weight as the set `setId`, to which a change of it carries. */
export const listCarrySetIds = (
  {sets}: DraftEntry,
  setId: string,
): string[] => {
  const [source, ...laterSets] = sets.slice(
    sets.findIndex(set => set.id === setId),
  );
  return laterSets
    .filter(
      set =>
        source &&
        !isSetDone(set) &&
        normalizeWeight(set) === normalizeWeight(source),
    )
    .map(set => set.id);
};

export const numberSets = (
  sets: readonly DraftSet[],
  lastSets: readonly ResultSet[],
): NumberedSet[] => {
  const warmUps = {count: 0, lastSets: lastSets.filter(set => set.warmUp)};
  const workingSets = {count: 0, lastSets: lastSets.filter(set => !set.warmUp)};
  return sets.map(set => {
    const group = set.warmUp ? warmUps : workingSets;
    group.count += 1;
    return {
      set,
      setNumber: group.count,
      lastSet: group.lastSets[group.count - 1],
    };
  });
};
