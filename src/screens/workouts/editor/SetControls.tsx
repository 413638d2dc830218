import type {DraftSet} from '@chalkspot/core/workouts/draft';
import {
  BAR_WEIGHT_KG,
  listPlatesPerSide,
} from '@chalkspot/core/workouts/plates';
import {
  parseSetField,
  type SetField,
  stepSetField,
} from '@chalkspot/core/workouts/setValues';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import type {FieldSelection} from '../../../stores/workouts/draftStore';
import {setSelectedText} from '../../../stores/workouts/setEditing';
import {colors, radii, spacing} from '../../../theme';
import {formatStep} from '../format';
import {useEditor} from './EditorContext';
import SetActions from './SetActions';

const STEPS = {weight: [-2.5, -0.5, 0.5, 2.5], reps: [-1, 1]};

interface Props {
  set: DraftSet;
  selection: FieldSelection;
  isBarbell: boolean;
}

interface ValueButton {
  label: string;
  accessibilityLabel?: string;
  nextText: string;
}

/** Returns the steppers, or the two nearest weights when `text` is off the step. */
const listValueButtons = (
  t: TFunction,
  field: SetField,
  text: string,
): ValueButton[] =>
  parseSetField(field, text).suggestions?.map(weightKg => ({
    label: t('workouts.logger.useWeight', {weightKg}),
    nextText: String(weightKg),
  })) ??
  STEPS[field].map(step => ({
    label: formatStep(step),
    accessibilityLabel: t(`workouts.logger.stepLabels.${field}`, {
      step: formatStep(step),
    }),
    nextText: stepSetField(field, text, step),
  }));

const describePlates = (t: TFunction, weightKg: number): string =>
  weightKg === BAR_WEIGHT_KG
    ? t('workouts.logger.emptyBar', {barKg: BAR_WEIGHT_KG})
    : t('workouts.logger.plates', {
        barKg: BAR_WEIGHT_KG,
        plates: listPlatesPerSide(weightKg).join(' + '),
      });

/** The steppers, plates and actions under the selected row. */
const SetControls = ({set, selection, isBarbell}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const {store} = useEditor();
  const {field} = selection;
  const weightKg = parseSetField('weight', set.weight).value ?? 0;
  return (
    <View style={styles.container}>
      <View style={styles.steppers}>
        {listValueButtons(t, field, set[field]).map(
          ({label, accessibilityLabel, nextText}) => (
            <Touchable
              key={label}
              aria-label={accessibilityLabel}
              onPress={() => setSelectedText(store, nextText)}
              style={styles.stepper}>
              <Text
                variant="heading"
                color={colors.primary}
                isCentered
                numberOfLines={1}
                adjustsFontSizeToFit>
                {label}
              </Text>
            </Touchable>
          ),
        )}
      </View>
      {isBarbell && weightKg >= BAR_WEIGHT_KG && (
        <Text variant="caption" isCentered style={styles.plates}>
          {describePlates(t, weightKg)}
        </Text>
      )}
      <SetActions selection={selection} isWarmUp={set.warmUp} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {paddingHorizontal: spacing.md, paddingTop: 6},
  steppers: {flexDirection: 'row', gap: spacing.sm},
  stepper: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.row,
  },
  plates: {paddingTop: spacing.sm},
});

export default SetControls;
