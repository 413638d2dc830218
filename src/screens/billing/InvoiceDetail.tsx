import {formatMoney} from '@chalkspot/core/billing/money';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import QueryView from '../../components/query/QueryView';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import {useInvoice} from '../../queries/billing/invoices';
import type {ScreenProps} from '../../routes';
import {spacing} from '../../theme';
import InvoiceAmounts from './InvoiceAmounts';
import InvoiceFacts from './InvoiceFacts';
import InvoicePayment from './InvoicePayment';
import InvoicePdfButtons from './InvoicePdfButtons';
import InvoiceStatusPill from './InvoiceStatusPill';

const InvoiceDetail = ({route}: ScreenProps<'Invoice'>): React.JSX.Element => {
  const {t} = useTranslation();
  const query = useInvoice(route.params.id);
  return (
    <Screen title={t('billing.invoice.title')}>
      <QueryView key={route.params.id} query={query}>
        {invoice => (
          <>
            <Card style={styles.summary}>
              <Text variant="heading" isCentered>
                {invoice.description}
              </Text>
              {invoice.number !== null && (
                <Text variant="caption" isCentered selectable>
                  {invoice.number}
                </Text>
              )}
              <Text variant="display" isCentered>
                {formatMoney(invoice.amountMinor, invoice.currency)}
              </Text>
              <InvoiceStatusPill invoice={invoice} />
            </Card>
            {invoice.failureReason !== null && (
              <Notice
                tone="bad"
                message={t('billing.invoice.failure', {
                  reason: invoice.failureReason,
                })}
              />
            )}
            {invoice.status !== 'paid' && <InvoicePayment invoice={invoice} />}
            <InvoiceFacts invoice={invoice} />
            <InvoiceAmounts invoice={invoice} />
            <InvoicePdfButtons invoice={invoice} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg},
});

export default InvoiceDetail;
