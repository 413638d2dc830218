import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ChipGroup from '../../components/ChipGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {useBillingSummary} from '../../queries/billing/invoices';
import {useGymClock} from '../../queries/gymClock';
import CustomStatement from './CustomStatement';
import StatementResult from './StatementResult';

/** The date pickers reach at least this far back, since wallet purchases can predate every invoice. */
const MIN_PICKER_YEAR_COUNT = 10;

const Statement = (): React.JSX.Element => {
  const {t} = useTranslation();
  const {today} = useGymClock();
  const currentYear = Number(today.slice(0, 4));
  const invoiceYears = useBillingSummary().data?.years ?? [];
  const years = [...new Set([currentYear, ...invoiceYears])].sort(
    (left, right) => right - left,
  );
  const [period, setPeriod] = useState<number | 'custom'>(currentYear);
  return (
    <Screen title={t('billing.statement.title')}>
      <ScrollContent>
        <ChipGroup<number | 'custom'>
          label={t('billing.statement.period')}
          options={[
            ...years.map(year => ({value: year, label: String(year)})),
            {value: 'custom', label: t('billing.statement.customRange')},
          ]}
          value={period}
          onChange={setPeriod}
        />
        {period === 'custom' ? (
          <CustomStatement
            initialRange={{from: `${currentYear}-01-01`, to: today}}
            minYear={Math.min(...years, currentYear - MIN_PICKER_YEAR_COUNT)}
            maxYear={Math.max(...years)}
          />
        ) : (
          <StatementResult
            range={{from: `${period}-01-01`, to: `${period}-12-31`}}
          />
        )}
      </ScrollContent>
    </Screen>
  );
};

export default Statement;
