import {compareText} from './collections';
import type {Exercise, Muscle} from './exerciseSchemas';
import type {SummariesByExercise} from './overlay';

const MUSCLE_SYNONYMS: Partial<Record<Muscle, string>> = {
  back: 'lats traps',
  chest: 'pecs',
  shoulders: 'delts',
  quads: 'legs',
  hamstrings: 'legs',
  glutes: 'legs',
  calves: 'legs',
  core: 'abs',
};

/** Drops case, accents, spaces and hyphens, so that "pullup" and "Pull up" equal "Pull-up". */
export const normalizeName = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s'’-]/g, '');

/**
 * Returns the exercises whose name, muscle or equipment has every word of
 * `searchText`. Matches by name come first, each group with the most recently done on top.
 */
export const searchExercises = (
  exercises: readonly Exercise[],
  summaries: SummariesByExercise,
  searchText: string,
): Exercise[] => {
  const singularWords = searchText
    .split(/\s+/)
    .map(word => normalizeName(word).replace(/(..)s$/, '$1'));
  const hasEveryWord = (text: string): boolean => {
    const normalizedText = normalizeName(text);
    return singularWords.every(word => normalizedText.includes(word));
  };
  return exercises
    .filter(({name, muscle, equipment}) =>
      hasEveryWord([name, muscle, equipment, MUSCLE_SYNONYMS[muscle]].join()),
    )
    .map(exercise => ({
      exercise,
      name: normalizeName(exercise.name),
      isNameMatch: hasEveryWord(exercise.name),
      lastDoneAt: summaries.get(exercise.id)?.lastResult?.startedAt ?? '',
    }))
    .sort(
      (left, right) =>
        Number(right.isNameMatch) - Number(left.isNameMatch) ||
        compareText(right.lastDoneAt, left.lastDoneAt) ||
        compareText(left.name, right.name),
    )
    .map(({exercise}) => exercise);
};
