import type {TFunction} from 'i18next';
import {createContext} from 'react';
import type {View} from 'react-native';
import {useStore} from 'zustand';
import {useRequiredContext} from '../../../contexts/useRequiredContext';
import type {DraftSlot} from '../../../routes';
import type {DraftState, DraftStore} from '../../../stores/workouts/draftStore';

/** Constant while an editor is mounted, so reading it never re-renders a row. */
export interface Editor {
  /** Shared, because a `useTranslation` in every cell slows the first render. */
  t: TFunction;
  slot: DraftSlot;
  store: DraftStore;
  /** Scrolls just far enough to show `view`. */
  revealView(view: View | null): void;
  /** Shows the result of a store edit, if it was refused. */
  showLimitError(message: string | undefined): void;
}

export const EditorContext = createContext<Editor | null>(null);

export const useEditor = (): Editor =>
  useRequiredContext(EditorContext, 'DraftEditor');

export const useDraftState = <Value>(
  selector: (state: DraftState) => Value,
): Value => useStore(useEditor().store, selector);
