import {getLocalDate} from '@chalkspot/core/time';
import {
  createDetailsSchema,
  type DraftDetails,
} from '@chalkspot/core/workouts/draftDetails';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import DateField from '../../../components/DateField';
import Sheet from '../../../components/Sheet';
import TextField from '../../../components/TextField';

const EARLIER_YEAR_COUNT = 5;

interface Props {
  details: DraftDetails;
  onSubmit(details: DraftDetails): void;
  onClose(): void;
}

const DetailsSheet = ({
  details,
  onSubmit,
  onClose,
}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const now = new Date();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(createDetailsSchema(getLocalDate(now))),
    defaultValues: details,
  });
  const submitAndClose = handleSubmit(values => {
    onSubmit(values);
    onClose();
  });
  // Dismissing the sheet keeps what was typed.
  const closeSheet = formState.isDirty ? submitAndClose : onClose;
  return (
    <Sheet title={t('workouts.correction.details')} onClose={closeSheet}>
      <TextField
        control={control}
        name="title"
        label={t('workouts.correction.name')}
        placeholder={t('workouts.defaultTitle')}
      />
      <DateField
        control={control}
        name="date"
        label={t('workouts.correction.date')}
        minYear={Number(details.date.slice(0, 4)) - EARLIER_YEAR_COUNT}
        maxYear={now.getFullYear()}
      />
      <TextField
        control={control}
        name="minutes"
        label={t('workouts.correction.minutes')}
        inputMode="numeric"
      />
      <Button label={t('common.done')} onPress={closeSheet} />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onClose}
      />
    </Sheet>
  );
};

export default DetailsSheet;
