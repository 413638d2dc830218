/** @jsxRuntime automatic */
import {formatPeriod} from '@chalkspot/core/billing/invoices';
import {formatMoney} from '@chalkspot/core/billing/money';
import type {StatementTotal} from '@chalkspot/core/billing/schemas';
import {
  Document,
  type DocumentProps,
  StyleSheet,
  Text,
  View,
} from '@react-pdf/renderer';
import type {ReactElement} from 'react';
import {describeEntryType, type StatementEntry} from '../statementEntry';
import type {StatementContent} from './content';
import {DocumentHeader, formatDate, NumberedPage, sharedStyles} from './layout';

const FIRST_PAGE_ENTRY_COUNT = 18;
const ENTRIES_PER_PAGE = 34;
const AMOUNT_HEADINGS = ['Billed', 'Paid', 'Refunded'];

/** Automatic page breaks lay out all remaining rows again for each page, which takes quadratic time. */
const splitIntoPages = (entries: StatementEntry[]): StatementEntry[][] => {
  const pages = [entries.slice(0, FIRST_PAGE_ENTRY_COUNT)];
  for (
    let index = FIRST_PAGE_ENTRY_COUNT;
    index < entries.length;
    index += ENTRIES_PER_PAGE
  ) {
    pages.push(entries.slice(index, index + ENTRIES_PER_PAGE));
  }
  return pages;
};

const Totals = ({totals}: {totals: StatementTotal[]}): ReactElement => (
  <View style={sharedStyles.section}>
    <View style={[sharedStyles.row, sharedStyles.headerRow]}>
      <Text style={styles.description}>Totals</Text>
      {[...AMOUNT_HEADINGS, 'Net paid'].map(heading => (
        <Text key={heading} style={styles.total}>
          {heading}
        </Text>
      ))}
    </View>
    {totals.map(({currency, billedMinor, paidMinor, refundedMinor}) => (
      <View key={currency} style={[sharedStyles.row, sharedStyles.bold]}>
        <Text style={styles.description}>{currency}</Text>
        {[billedMinor, paidMinor, refundedMinor, paidMinor - refundedMinor].map(
          (amountMinor, index) => (
            <Text key={index} style={styles.total}>
              {formatMoney(amountMinor, currency)}
            </Text>
          ),
        )}
      </View>
    ))}
    <Text style={[styles.note, sharedStyles.muted]}>
      {totals.length > 0
        ? 'Wallet top-ups are not listed. That money counts as paid when it is spent.'
        : 'Nothing was billed, paid or refunded in this period.'}
    </Text>
  </View>
);

const EntryTable = ({entries}: {entries: StatementEntry[]}): ReactElement => (
  <View style={styles.table}>
    <View fixed style={[sharedStyles.row, sharedStyles.headerRow]}>
      <Text style={styles.date}>Date</Text>
      <Text style={styles.type}>Type</Text>
      <Text style={styles.description}>Description</Text>
      {AMOUNT_HEADINGS.map(heading => (
        <Text key={heading} style={styles.amount}>
          {heading}
        </Text>
      ))}
    </View>
    {entries.map((entry, rowIndex) => (
      <View key={rowIndex} wrap={false} style={sharedStyles.row}>
        <Text style={styles.date}>{formatDate(entry.date)}</Text>
        <Text style={styles.type}>{describeEntryType(entry)}</Text>
        <Text style={styles.description}>
          {entry.number
            ? `${entry.number} · ${entry.description}`
            : entry.description}
        </Text>
        {[entry.billedMinor, entry.paidMinor, entry.refundedMinor].map(
          (amountMinor, index) => (
            <Text key={index} style={styles.amount}>
              {amountMinor !== 0 && formatMoney(amountMinor, entry.currency)}
            </Text>
          ),
        )}
      </View>
    ))}
  </View>
);

export const buildStatementDocument = (
  {letterhead, range, totals, entries}: StatementContent,
  fontFamilies: string[],
): ReactElement<DocumentProps> => {
  const period = formatPeriod(range.from, range.to);
  return (
    <Document
      title={`Statement ${period}`}
      author={letterhead.seller.name}
      language="en">
      {splitIntoPages(entries).map((pageEntries, pageIndex) => (
        <NumberedPage
          key={pageIndex}
          fontFamilies={fontFamilies}
          letterhead={letterhead}>
          {pageIndex === 0 && (
            <>
              <DocumentHeader
                title="Statement"
                subtitle={period}
                letterhead={letterhead}
              />
              <Totals totals={totals} />
            </>
          )}
          {pageEntries.length > 0 && <EntryTable entries={pageEntries} />}
        </NumberedPage>
      ))}
    </Document>
  );
};

const styles = StyleSheet.create({
  total: {width: 100, textAlign: 'right'},
  note: {marginTop: 6, marginBottom: 18, fontSize: 8},
  table: {fontSize: 8},
  date: {width: 52},
  type: {width: 66},
  description: {flex: 1},
  amount: {width: 58, textAlign: 'right'},
});
