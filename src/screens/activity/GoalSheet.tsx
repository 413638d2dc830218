import {stepGoalFormSchema} from '@chalkspot/core/activity/stepGoal';
import {MAX_STEP_GOAL, MIN_STEP_GOAL} from '@chalkspot/core/profile/fields';
import {zodResolver} from '@hookform/resolvers/zod';
import Slider from '@react-native-community/slider';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import {useSession} from '../../contexts/SessionContext';
import {submitUpload} from '../../tasks/uploads/uploader';
import {colors, MIN_TOUCH_SIZE} from '../../theme';
import {formatSteps} from './format';

const SLIDER_STEP = 500;

interface Props {
  goal: number;
  onClose(): void;
}

const GoalSheet = ({goal, onClose}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const session = useSession();
  const {control, handleSubmit, setValue, setError, formState} = useForm({
    resolver: zodResolver(stepGoalFormSchema),
    defaultValues: {stepGoal: String(goal)},
  });
  const sliderValue =
    stepGoalFormSchema.safeParse(useWatch({control})).data?.stepGoal ?? goal;
  const saveGoal = handleSubmit(async ({stepGoal}) => {
    if (await submitUpload(session, {kind: 'stepGoal', stepGoal})) {
      onClose();
    } else {
      setError('stepGoal', {message: t('activity.diskFull')});
    }
  });
  // Dismissing the sheet keeps what was typed.
  const closeSheet = formState.isDirty ? saveGoal : onClose;
  return (
    <Sheet title={t('activity.goal.title')} onClose={closeSheet}>
      <TextField
        control={control}
        name="stepGoal"
        label={t('activity.goal.field')}
        hint={t('activity.goal.hint')}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={saveGoal}
      />
      <Slider
        accessibilityLabel={t('activity.goal.slider')}
        aria-valuenow={sliderValue}
        aria-valuetext={formatSteps(t, sliderValue)}
        minimumValue={MIN_STEP_GOAL}
        maximumValue={MAX_STEP_GOAL}
        step={SLIDER_STEP}
        value={sliderValue}
        onValueChange={value =>
          setValue('stepGoal', String(value), {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <Button label={t('common.save')} onPress={saveGoal} />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onClose}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  slider: {height: MIN_TOUCH_SIZE},
});

export default GoalSheet;
