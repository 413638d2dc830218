import type {Membership} from '@chalkspot/core/membership/contract';
import {
  countFreezeDaysLeft,
  createFreezeFormSchema,
  formatFreezePeriod,
} from '@chalkspot/core/membership/freezeRules';
import {addCalendarDays, type CalendarDate} from '@chalkspot/core/time';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import DateField from '../../components/DateField';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import {useToast} from '../../contexts/ToastContext';
import {formatFullDate} from '../../i18n/format';
import {useRequestFreeze} from '../../queries/membership';

interface Props {
  membership: Membership;
  today: CalendarDate;
  onClose(): void;
}

const FreezeSheet = ({
  membership,
  today,
  onClose,
}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {mutateAsync} = useRequestFreeze();
  const tomorrow = addCalendarDays(today, 1);
  const schema = createFreezeFormSchema(membership, today);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(schema),
    defaultValues: {startDate: tomorrow, days: ''},
  });
  const period = schema.safeParse(useWatch({control})).data;

  const sendRequest = handleSubmit(async body => {
    await mutateAsync({body});
    showToast({tone: 'good', message: t('membership.freeze.sent')});
    onClose();
  });

  return (
    <Sheet title={t('membership.freeze.title')} onClose={onClose}>
      <DateField
        control={control}
        name="startDate"
        label={t('membership.freeze.startDate')}
        minYear={Number(tomorrow.slice(0, 4))}
        maxYear={Number(membership.endDate.slice(0, 4))}
      />
      <TextField
        control={control}
        name="days"
        deps="startDate"
        label={t('membership.freeze.days')}
        hint={t('membership.freeze.daysLeft', {
          count: countFreezeDaysLeft(membership),
        })}
        keyboardType="number-pad"
      />
      {period && (
        <Notice
          isCompact
          tone="info"
          icon="snowflake"
          message={t('membership.freeze.preview', {
            dates: formatFreezePeriod(period),
            endDate: formatFullDate(
              addCalendarDays(membership.endDate, period.days),
            ),
          })}
        />
      )}
      <Text variant="caption">{t('membership.freeze.explanation')}</Text>
      <Button
        label={t('membership.freeze.submit')}
        needsConnection
        onPress={sendRequest}
      />
    </Sheet>
  );
};

export default FreezeSheet;
