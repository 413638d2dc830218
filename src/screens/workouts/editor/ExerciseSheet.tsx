import {
  insertEntry,
  moveEntry,
  removeEntry,
} from '@chalkspot/core/workouts/draftEdits';
import {MAX_NOTE_LENGTH} from '@chalkspot/core/workouts/limits';
import {useTranslation} from 'react-i18next';
import FieldFrame from '../../../components/FieldFrame';
import Input from '../../../components/Input';
import MenuRow from '../../../components/MenuRow';
import Sheet from '../../../components/Sheet';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useToast} from '../../../contexts/ToastContext';
import {useDraftState, useEditor} from './EditorContext';
import RestDurationRow from './RestDurationRow';

interface Props {
  entryId: string;
  exerciseName: string;
  onClose(): void;
}

const ExerciseSheet = ({
  entryId,
  exerciseName,
  onClose,
}: Props): React.JSX.Element | null => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {showToast} = useToast();
  const {slot, store, showLimitError} = useEditor();
  const draft = useDraftState(state => state.draft);
  const entry = draft?.entries.find(({id}) => id === entryId);
  if (!draft || !entry) {
    return null;
  }
  const index = draft.entries.indexOf(entry);

  const moveTo = (nextIndex: number): void => {
    onClose();
    store.editDraft(current => moveEntry(current, entry, nextIndex));
  };
  const openPicker = (): void => {
    onClose();
    navigation.navigate('ExercisePicker', {slot, swappedEntryId: entryId});
  };
  const restoreEntry = (): void =>
    showLimitError(
      store.editDraft(current => insertEntry(current, entry, index)),
    );
  const removeWithUndo = (): void => {
    store.editDraft(current => removeEntry(current, entryId));
    showToast({
      tone: 'info',
      message: t('workouts.entry.removed', {exercise: exerciseName}),
      action: {label: t('common.undo'), onPress: restoreEntry},
    });
  };

  return (
    <Sheet title={exerciseName} onClose={onClose}>
      <FieldFrame
        label={t('workouts.entry.note')}
        hint={t('workouts.entry.noteHint')}>
        <Input
          label={t('workouts.entry.note')}
          placeholder={t('workouts.entry.notePlaceholder')}
          value={entry.note}
          maxLength={MAX_NOTE_LENGTH}
          enterKeyHint="done"
          onChangeText={note =>
            store.editEntry(entryId, current => ({...current, note}))
          }
          onSubmitEditing={onClose}
        />
      </FieldFrame>
      {slot === 'active' && <RestDurationRow exerciseId={entry.exerciseId} />}
      {index > 0 && (
        <MenuRow
          icon="arrow-up"
          label={t('workouts.entry.moveUp')}
          onPress={() => moveTo(index - 1)}
        />
      )}
      {index < draft.entries.length - 1 && (
        <MenuRow
          icon="arrow-down"
          label={t('workouts.entry.moveDown')}
          onPress={() => moveTo(index + 1)}
        />
      )}
      <MenuRow
        icon="swap-horizontal"
        label={t('workouts.entry.swap')}
        onPress={openPicker}
      />
      <MenuRow
        icon="trash-can-outline"
        label={t('workouts.entry.remove')}
        onPress={removeWithUndo}
      />
    </Sheet>
  );
};

export default ExerciseSheet;
