import {useDeferredValue} from 'react';

/**
 * Returns the first `initialCount` of `items` on the first render and all of them
 * after it, so that a screen paints before its off-screen items are mounted.
 */
export const useDeferredItems = <Item>(
  items: readonly Item[],
  initialCount: number,
): readonly Item[] => items.slice(0, useDeferredValue(Infinity, initialCount));
