import {type DraftSet, isSetDone} from '@chalkspot/core/workouts/draft';
import type {NumberedSet} from '@chalkspot/core/workouts/draftEdits';
import {
  parseSetField,
  SET_FIELDS,
  type SetField,
} from '@chalkspot/core/workouts/setValues';
import {memo, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {useSession} from '../../../contexts/SessionContext';
import type {FieldSelection} from '../../../stores/workouts/draftStore';
import {toggleSetDone} from '../../../stores/workouts/setEditing';
import {colors, radii, spacing, toneColors} from '../../../theme';
import {formatLift} from '../format';
import {useDraftState, useEditor} from './EditorContext';
import NumberField from './NumberField';
import {columnStyles, MAX_COLUMN_FONT_SCALE} from './SetColumns';
import SetControls from './SetControls';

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
  const {t} = useTranslation();
  const {slot, store, revealView} = useEditor();
  const {restTimer} = useSession().workouts;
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

  useEffect(() => {
    if (!selection) {
      return undefined;
    }
    revealView(containerRef.current);
    return () => revealView(null);
  }, [selection, revealView]);

  const toggleDone = (): void => {
    if (toggleSetDone(store, entryId, set) && slot === 'active') {
      restTimer.startRest(exerciseId);
    }
  };

  return (
    <View ref={containerRef} collapsable={false}>
      <View
        style={[
          columnStyles.row,
          isDone && slot === 'active' && styles.doneRow,
        ]}>
        <View style={columnStyles.set}>
          {isRecord ? (
            <View
              accessible
              role="img"
              aria-label={t('workouts.summary.newRecord')}>
              <Icon name="trophy" size={22} color={colors.trophy} />
            </View>
          ) : (
            <Text
              variant="strong"
              maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
              color={set.warmUp ? toneColors.warning.text : undefined}>
              {set.warmUp ? t('workouts.logger.warmUpMark') : setNumber}
            </Text>
          )}
        </View>
        {slot === 'active' && (
          <Text
            variant="caption"
            isCentered
            maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
            style={columnStyles.lastTime}>
            {lastSet ? formatLift(t, lastSet, 'shortLift') : '–'}
          </Text>
        )}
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
        <Touchable
          role="checkbox"
          aria-checked={isDone}
          aria-label={t('workouts.logger.doneLabel', {setName})}
          hitSlop={{right: spacing.md}}
          onPress={toggleDone}
          style={[columnStyles.done, styles.tick, isDone && styles.doneTick]}>
          <Icon
            name="check-bold"
            color={isDone ? colors.onPrimary : colors.tabBar}
          />
        </Touchable>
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
  tick: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
  },
  doneTick: {
    borderColor: toneColors.good.text,
    backgroundColor: toneColors.good.text,
  },
  error: {paddingHorizontal: spacing.md, paddingVertical: spacing.xs},
});

export default memo(SetRow);
