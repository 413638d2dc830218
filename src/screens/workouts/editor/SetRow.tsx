import {type DraftSet, isSetDone} from '@chalkspot/core/workouts/draft';
import type {NumberedSet} from '@chalkspot/core/workouts/draftEdits';
import {
  parseSetField,
  SET_FIELDS,
  type SetField,
} from '@chalkspot/core/workouts/setValues';
import {memo, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Text from '../../../components/Text';
import type {FieldSelection} from '../../../stores/workouts/draftStore';
import {spacing, toneColors} from '../../../theme';
import {useDraftState, useEditor} from './EditorContext';
import NumberField from './NumberField';
import {columnStyles} from './SetColumns';
import SetControls from './SetControls';
import SetLabel from './SetLabel';
import SetTick from './SetTick';

interface Props extends NumberedSet {
  entryId: string;
  exerciseId: string;
  exerciseName: string;
  isBarbell: boolean;
  isRecord: boolean;
}

/** An empty field is an error only once its value is needed. */
const getFieldError = (
  set: DraftSet,
  field: SetField,
  selection: FieldSelection | null,
): string | undefined => {
  const isRequired =
    isSetDone(set) || (selection?.field === field && selection.isRequired);
  return set[field] !== '' || isRequired
    ? parseSetField(field, set[field]).errorMessage
    : undefined;
};

const SetRow = ({
  set,
  setNumber,
  lastSet,
  entryId,
  exerciseId,
  exerciseName,
  isBarbell,
  isRecord,
}: Props): React.JSX.Element => {
  const {t, slot, revealView} = useEditor();
  const selection = useDraftState(state =>
    state.selection?.setId === set.id ? state.selection : null,
  );
  const containerRef = useRef<View>(null);
  const isDone = isSetDone(set);
  const setName = t(
    set.warmUp ? 'workouts.logger.warmUpName' : 'workouts.logger.setName',
    {exercise: exerciseName, setNumber},
  );
  const errors = {
    weight: getFieldError(set, 'weight', selection),
    reps: getFieldError(set, 'reps', selection),
  };
  const errorMessage = errors.weight ?? errors.reps;

  // An error message pushes the controls down, so the row is revealed again.
  useEffect(() => {
    if (!selection) {
      return undefined;
    }
    revealView(containerRef.current);
    return () => revealView(null);
  }, [selection, errorMessage, revealView]);

  return (
    <View ref={containerRef} collapsable={false}>
      <View
        style={[
          columnStyles.row,
          isDone && slot === 'active' && styles.doneRow,
        ]}>
        <SetLabel
          setNumber={setNumber}
          isWarmUp={set.warmUp}
          isRecord={isRecord}
          lastSet={lastSet}
        />
        {SET_FIELDS.map(field => (
          <NumberField
            key={field}
            entryId={entryId}
            setId={set.id}
            field={field}
            setName={setName}
            text={set[field]}
            isDone={isDone && slot === 'active'}
            isInvalid={errors[field] !== undefined}
            isSelected={selection?.field === field}
            isRowTyping={selection?.isTyping ?? false}
          />
        ))}
        <SetTick
          entryId={entryId}
          exerciseId={exerciseId}
          setId={set.id}
          setName={setName}
          isDone={isDone}
        />
      </View>
      {errorMessage !== undefined && (
        <Text
          variant="label"
          role="alert"
          aria-live="polite"
          isCentered
          color={toneColors.bad.text}
          style={styles.error}>
          {errorMessage}
        </Text>
      )}
      {selection && (
        <SetControls set={set} selection={selection} isBarbell={isBarbell} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  doneRow: {backgroundColor: toneColors.good.fill},
  error: {paddingHorizontal: spacing.md, paddingVertical: spacing.xs},
});

export default memo(SetRow);
