import {billingRoutes} from '@chalkspot/core/billing/contract';
import {buildStatementFileName} from '@chalkspot/core/billing/fileNames';
import {formatPeriod} from '@chalkspot/core/billing/invoices';
import {formatMoney} from '@chalkspot/core/billing/money';
import type {DateRange, StatementTotal} from '@chalkspot/core/billing/schemas';
import {findStatementSizeError} from '@chalkspot/core/billing/statements';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import Divider from '../../components/Divider';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import LastUpdated from '../../components/query/LastUpdated';
import QueryFallback from '../../components/query/QueryFallback';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import {useStatement} from '../../queries/billing/statements';
import {useShareFile} from '../../queries/files';
import {useOpenPdf} from '../documents/useOpenPdf';

const TotalCard = ({
  currency,
  billedMinor,
  paidMinor,
  refundedMinor,
}: StatementTotal): React.JSX.Element => {
  const {t} = useTranslation();
  return (
    <Card>
      <DetailRow
        label={t('billing.statement.billed')}
        value={formatMoney(billedMinor, currency)}
      />
      <DetailRow
        label={t('billing.statement.paid')}
        value={formatMoney(paidMinor, currency)}
      />
      <DetailRow
        label={t('billing.statement.refunded')}
        value={formatMoney(refundedMinor, currency)}
      />
      <Divider />
      <DetailRow
        variant="heading"
        label={t('billing.statement.netPaid')}
        value={formatMoney(paidMinor - refundedMinor, currency)}
      />
    </Card>
  );
};

/** The totals of `range`, and its files. */
const StatementResult = ({range}: {range: DateRange}): React.JSX.Element => {
  const {t} = useTranslation();
  const period = formatPeriod(range.from, range.to);
  const query = useStatement(range);
  const openPdf = useOpenPdf(billingRoutes.downloadStatementPdf, period);
  const shareCsv = useShareFile(billingRoutes.downloadStatementCsv);
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  const {entryCount, totals} = query.data;
  if (entryCount === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('billing.statement.emptyTitle')}
        message={t('billing.statement.emptyMessage')}
      />
    );
  }
  const input = {query: range};
  const pdfSizeError = findStatementSizeError(entryCount, 'pdf');
  return (
    <>
      <LastUpdated query={query} />
      <SectionHeader title={period} />
      {totals.map(total => (
        <TotalCard key={total.currency} {...total} />
      ))}
      <Text variant="caption">{t('billing.statement.topUpNote')}</Text>
      {pdfSizeError !== undefined && (
        <Notice tone="warning" message={pdfSizeError} />
      )}
      <Button
        icon="file-pdf-box"
        label={t('billing.downloadPdf')}
        isDisabled={pdfSizeError !== undefined}
        onPress={() =>
          openPdf.mutateAsync({
            input,
            fileName: buildStatementFileName(range, 'pdf'),
          })
        }
      />
      <Button
        variant="secondary"
        icon="file-delimited-outline"
        label={t('billing.statement.exportCsv')}
        isDisabled={findStatementSizeError(entryCount, 'csv') !== undefined}
        onPress={() =>
          shareCsv.mutateAsync({
            input,
            fileName: buildStatementFileName(range, 'csv'),
          })
        }
      />
    </>
  );
};

export default StatementResult;
