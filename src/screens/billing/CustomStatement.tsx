import {type DateRange, dateRangeSchema} from '@chalkspot/core/billing/schemas';
import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import DateField from '../../components/DateField';
import StatementResult from './StatementResult';

interface Props {
  initialRange: DateRange;
  minYear: number;
  maxYear: number;
}

const CustomStatement = ({
  initialRange,
  ...yearLimits
}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const {control, trigger} = useForm({
    resolver: zodResolver(dateRangeSchema),
    defaultValues: initialRange,
  });
  const {from, to} = useWatch({control});
  const range = dateRangeSchema.safeParse({from, to}).data;
  // Validates both fields, because a change to one can cause or clear the other's error.
  useEffect(() => {
    trigger();
  }, [from, to, trigger]);
  return (
    <>
      <DateField
        control={control}
        name="from"
        label={t('billing.statement.from')}
        {...yearLimits}
      />
      <DateField
        control={control}
        name="to"
        label={t('billing.statement.to')}
        {...yearLimits}
      />
      {range && <StatementResult range={range} />}
    </>
  );
};

export default CustomStatement;
