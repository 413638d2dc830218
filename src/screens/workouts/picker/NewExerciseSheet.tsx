import {
  EQUIPMENT,
  type Exercise,
  type ExerciseInput,
  exerciseInputSchema,
  type Muscle,
  MUSCLES,
} from '@chalkspot/core/workouts/exerciseSchemas';
import {
  EXERCISE_LIMIT_MESSAGE,
  MAX_CUSTOM_EXERCISES,
} from '@chalkspot/core/workouts/limits';
import {normalizeName} from '@chalkspot/core/workouts/search';
import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import Button from '../../../components/Button';
import ChipGroup from '../../../components/ChipGroup';
import FieldFrame from '../../../components/FieldFrame';
import Sheet from '../../../components/Sheet';
import TextField from '../../../components/TextField';
import {useSession} from '../../../contexts/SessionContext';
import {submitUpload} from '../../../tasks/uploads/uploader';

interface Props {
  name: string;
  muscle: Muscle;
  exercises: readonly Exercise[];
  /** Receives the new exercise, or the existing one with the same name. */
  onChoose(exercise: Exercise): void;
  onClose(): void;
}

const NewExerciseSheet = ({
  name,
  muscle,
  exercises,
  onChoose,
  onClose,
}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const session = useSession();
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(exerciseInputSchema),
    defaultValues: {name, muscle, equipment: 'other'},
  });
  const muscleField = useController({control, name: 'muscle'}).field;
  const equipmentField = useController({control, name: 'equipment'}).field;

  const createExercise = async (input: ExerciseInput): Promise<void> => {
    const existingExercise = exercises.find(
      other => normalizeName(other.name) === normalizeName(input.name),
    );
    const exercise = {
      ...input,
      id: createUuid(),
      memberId: session.snapshot.member.id,
    };
    if (existingExercise) {
      onChoose(existingExercise);
    } else if (
      exercises.filter(other => other.memberId).length >= MAX_CUSTOM_EXERCISES
    ) {
      setError('name', {message: EXERCISE_LIMIT_MESSAGE});
    } else if (await submitUpload(session, {kind: 'exercise', exercise})) {
      onChoose(exercise);
    } else {
      setError('name', {message: t('workouts.storeFailed')});
    }
  };

  return (
    <Sheet title={t('workouts.picker.create')} onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('workouts.picker.name')}
      />
      <FieldFrame label={t('workouts.picker.muscle')}>
        <ChipGroup
          label={t('workouts.picker.muscle')}
          options={MUSCLES.map(value => ({
            value,
            label: t(`workouts.muscles.${value}`),
          }))}
          value={muscleField.value}
          onChange={muscleField.onChange}
        />
      </FieldFrame>
      <FieldFrame label={t('workouts.picker.equipment')}>
        <ChipGroup
          label={t('workouts.picker.equipment')}
          options={EQUIPMENT.map(value => ({
            value,
            label: t(`workouts.equipment.${value}`),
          }))}
          value={equipmentField.value}
          onChange={equipmentField.onChange}
        />
      </FieldFrame>
      <Button
        label={t('workouts.picker.save')}
        onPress={handleSubmit(createExercise)}
      />
    </Sheet>
  );
};

export default NewExerciseSheet;
