import type {DraftSet} from '@chalkspot/core/workouts/draft';
import {
  BAR_WEIGHT_KG,
  listPlatesPerSide,
} from '@chalkspot/core/workouts/plates';
import {parseSetField, type SetField} from '@chalkspot/core/workouts/setValues';
import type {TFunction} from 'i18next';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import type {FieldSelection} from '../../../stores/workouts/draftStore';
import {
  setSelectedText,
  stepSelectedField,
} from '../../../stores/workouts/setEditing';
import {colors, radii, spacing} from '../../../theme';
import {formatStep} from '../format';
import {useEditor} from './EditorContext';
import SetActions from './SetActions';
import {MAX_COLUMN_FONT_SCALE} from './SetColumns';

const STEPS = {weight: [-2.5, -0.5, 0.5, 2.5], reps: [-1, 1]};

interface ValueButtonProps {
  label: string;
  accessibilityLabel?: string;
  onPress(): void;
}

interface Props {
  set: DraftSet;
  selection: FieldSelection;
  isBarbell: boolean;
}

const ValueButton = ({
  label,
  accessibilityLabel,
  onPress,
}: ValueButtonProps): React.JSX.Element => (
  <Touchable
    aria-label={accessibilityLabel}
    onPress={onPress}
    style={styles.button}>
    <Text
      variant="heading"
      color={colors.primary}
      isCentered
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
      adjustsFontSizeToFit>
      {label}
    </Text>
  </Touchable>
);

const Steppers = memo(({field}: {field: SetField}): React.JSX.Element[] => {
  const {t, store} = useEditor();
  return STEPS[field].map(step => (
    <ValueButton
      key={step}
      label={formatStep(step)}
      accessibilityLabel={t(`workouts.logger.stepLabels.${field}`, {
        step: formatStep(step),
      })}
      onPress={() => stepSelectedField(store, step)}
    />
  ));
});

const describePlates = (t: TFunction, weightKg: number): string =>
  weightKg === BAR_WEIGHT_KG
    ? t('workouts.logger.emptyBar', {barKg: BAR_WEIGHT_KG})
    : t('workouts.logger.plates', {
        barKg: BAR_WEIGHT_KG,
        plates: listPlatesPerSide(weightKg).join(' + '),
      });

/** The steppers, plates and actions under the selected row. */
const SetControls = ({set, selection, isBarbell}: Props): React.JSX.Element => {
  const {t, store} = useEditor();
  const {field} = selection;
  const {suggestions} = parseSetField(field, set[field]);
  const weightKg = parseSetField('weight', set.weight).value ?? 0;
  return (
    <View style={styles.container}>
      <View style={styles.buttons}>
        {suggestions?.map(suggestedKg => (
          <ValueButton
            key={suggestedKg}
            label={t('workouts.logger.useWeight', {weightKg: suggestedKg})}
            onPress={() => setSelectedText(store, String(suggestedKg))}
          />
        )) ?? <Steppers field={field} />}
      </View>
      {isBarbell && (
        <Text variant="caption" isCentered style={styles.plates}>
          {weightKg >= BAR_WEIGHT_KG && describePlates(t, weightKg)}
        </Text>
      )}
      <SetActions selection={selection} isWarmUp={set.warmUp} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {paddingHorizontal: spacing.md, paddingTop: 6},
  buttons: {flexDirection: 'row', gap: spacing.sm},
  button: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.row,
  },
  // The line keeps its height while empty, so typing does not move the rows below.
  plates: {minHeight: 16, marginTop: spacing.sm},
});

export default SetControls;
