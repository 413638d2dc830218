import {type ReactNode, useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ScrollContent from '../../../components/ScrollContent';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useDeferredItems} from '../../../components/useDeferredItems';
import {useSession} from '../../../contexts/SessionContext';
import {useToast} from '../../../contexts/ToastContext';
import {useExercises, useExerciseSummaries} from '../../../queries/workouts';
import type {DraftSlot} from '../../../routes';
import {stopTyping} from '../../../stores/workouts/setEditing';
import {spacing} from '../../../theme';
import DiscardButton from './DiscardButton';
import DiskNotice from './DiskNotice';
import {type Editor, EditorContext} from './EditorContext';
import ExerciseCard from './ExerciseCard';
import {useScrollReveal} from './useScrollReveal';

const INITIAL_CARD_COUNT = 2;

interface Props {
  slot: DraftSlot;
  header?: ReactNode;
}

/** The exercise cards of the draft in `slot`. */
const DraftEditor = ({slot, header}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {showToast} = useToast();
  const store = useSession().workouts.drafts[slot];
  const entryIds = useStore(
    store,
    useShallow(({draft}) => draft?.entries.map(entry => entry.id) ?? []),
  );
  const mountedIds = useDeferredItems(entryIds, INITIAL_CARD_COUNT);
  const {exercises} = useExercises();
  const {query, summaries} = useExerciseSummaries();
  // The summaries already include a workout under correction, so they are no baseline for it.
  const baseline = slot === 'active' && query.data ? summaries : undefined;
  const {scrollProps, contentRef, revealView} = useScrollReveal(entryIds);
  const editor = useMemo<Editor>(
    () => ({
      t,
      slot,
      store,
      revealView,
      showLimitError: message => {
        if (message) {
          showToast({tone: 'bad', message});
        }
      },
    }),
    [t, slot, store, revealView, showToast],
  );

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      stopTyping(store),
    );
    return () => {
      subscription.remove();
      store.setState({selection: null});
    };
  }, [store]);

  return (
    <EditorContext value={editor}>
      <DiskNotice />
      <ScrollContent {...scrollProps}>
        <View ref={contentRef} collapsable={false} style={styles.entries}>
          {header}
          {mountedIds.map(entryId => (
            <ExerciseCard
              key={entryId}
              entryId={entryId}
              exercises={exercises}
              summaries={baseline}
            />
          ))}
          {entryIds.length === 0 && (
            <EmptyState
              icon="dumbbell"
              title={t('workouts.logger.emptyTitle')}
              message={t('workouts.logger.emptyHint')}
            />
          )}
        </View>
        {mountedIds.length === entryIds.length && (
          <>
            <Button
              variant={entryIds.length === 0 ? 'primary' : 'secondary'}
              icon="plus"
              label={t('workouts.logger.addExercise')}
              onPress={() => {
                store.setState({selection: null});
                navigation.navigate('ExercisePicker', {slot});
              }}
            />
            <DiscardButton />
          </>
        )}
      </ScrollContent>
    </EditorContext>
  );
};

const styles = StyleSheet.create({
  entries: {gap: spacing.gap},
});

export default DraftEditor;
