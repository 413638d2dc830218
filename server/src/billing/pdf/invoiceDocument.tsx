/** @jsxRuntime automatic */
import {
  formatPeriod,
  getInvoiceState,
  type InvoiceState,
  isTaxIncludedInLines,
  listInvoiceLines,
} from '@chalkspot/core/billing/invoices';
import {formatMoney} from '@chalkspot/core/billing/money';
import type {Invoice} from '@chalkspot/core/billing/schemas';
import {
  Document,
  type DocumentProps,
  type Styles,
  StyleSheet,
  Text,
  View,
} from '@react-pdf/renderer';
import type {ReactElement} from 'react';
import type {InvoiceContent} from './content';
import {DocumentHeader, formatDate, NumberedPage, sharedStyles} from './layout';

const LABEL_BY_STATE: Record<InvoiceState, string> = {
  paid: 'Paid',
  due: 'Due',
  failed: 'Payment failed',
  refunded: 'Refunded',
  partlyRefunded: 'Paid, partly refunded',
};

const Facts = ({invoice}: {invoice: Invoice}): ReactElement => {
  const {period, dueDate, paidOn} = invoice;
  const facts = {
    Status: LABEL_BY_STATE[getInvoiceState(invoice)],
    'Invoice number': invoice.number,
    'Issued on': formatDate(invoice.date),
    'Pay by': dueDate && formatDate(dueDate),
    Period: period && formatPeriod(period.startDate, period.endDate),
    'Paid on': paidOn && formatDate(paidOn),
    'Payment method': invoice.paidFromWallet ? 'Wallet' : invoice.paymentMethod,
    Reason: invoice.failureReason,
  };
  return (
    <View style={sharedStyles.section}>
      {Object.entries(facts)
        .filter(([, value]) => value !== null)
        .map(([label, value]) => (
          <View key={label} style={styles.fact}>
            <Text style={[styles.factLabel, sharedStyles.muted]}>{label}</Text>
            <Text style={styles.text}>{value}</Text>
          </View>
        ))}
    </View>
  );
};

const AmountRow = ({
  label,
  amount,
  style = {},
}: {
  label: string;
  amount: string;
  style?: Styles[string];
}): ReactElement => (
  <View wrap={false} style={[sharedStyles.row, style]}>
    <Text style={styles.text}>{label}</Text>
    <Text style={styles.amount}>{amount}</Text>
  </View>
);

const describeRefund = ({
  date,
  toWallet,
  reason,
}: Invoice['refunds'][number]): string => {
  const summary = `${toWallet ? 'Refunded to wallet' : 'Refunded'} on ${formatDate(date)}`;
  return reason ? `${summary} (${reason})` : summary;
};

const Amounts = ({invoice}: {invoice: Invoice}): ReactElement => {
  const {amountMinor, currency, taxMinor, taxLabel, refunds} = invoice;
  const isTaxIncluded = isTaxIncludedInLines(invoice);
  return (
    <View style={sharedStyles.section}>
      <AmountRow
        label="Description"
        amount={`Amount (${currency})`}
        style={sharedStyles.headerRow}
      />
      {listInvoiceLines(invoice).map((line, index) => (
        <AmountRow
          key={index}
          label={line.description}
          amount={formatMoney(line.amountMinor, currency)}
        />
      ))}
      {taxMinor !== null && !isTaxIncluded && (
        <AmountRow
          label={taxLabel ?? 'Tax'}
          amount={formatMoney(taxMinor, currency)}
        />
      )}
      <AmountRow
        label="Total"
        amount={formatMoney(amountMinor, currency)}
        style={styles.total}
      />
      {taxMinor !== null && isTaxIncluded && (
        <AmountRow
          label={`Includes ${taxLabel ?? 'tax'}`}
          amount={formatMoney(taxMinor, currency)}
          style={sharedStyles.muted}
        />
      )}
      {refunds.map((refund, index) => (
        <AmountRow
          key={index}
          label={describeRefund(refund)}
          amount={formatMoney(-refund.amountMinor, currency)}
        />
      ))}
    </View>
  );
};

export const buildInvoiceDocument = (
  {invoice, letterhead}: InvoiceContent,
  fontFamilies: string[],
): ReactElement<DocumentProps> => (
  <Document
    title={`Invoice ${invoice.number ?? formatDate(invoice.date)}`}
    author={letterhead.seller.name}
    language="en">
    <NumberedPage fontFamilies={fontFamilies} letterhead={letterhead}>
      <DocumentHeader
        title="Invoice"
        subtitle={invoice.description}
        letterhead={letterhead}
      />
      <Facts invoice={invoice} />
      <Amounts invoice={invoice} />
    </NumberedPage>
  </Document>
);

const styles = StyleSheet.create({
  fact: {flexDirection: 'row', paddingVertical: 1},
  factLabel: {width: 110},
  text: {flex: 1},
  amount: {width: 130, textAlign: 'right'},
  total: {fontSize: 12, fontWeight: 700},
});
