/** @jsxRuntime automatic */
import {type CalendarDate, formatCalendarDate} from '@chalkspot/core/time';
import {Page, StyleSheet, Text, View} from '@react-pdf/renderer';
import type {PropsWithChildren, ReactElement} from 'react';
import type {Letterhead, Party} from './content';

const PRIMARY_COLOR = '#133E87';
const MUTED_COLOR = '#4A5A66';
const PAGE_MARGIN = 44;

export const formatDate = (date: CalendarDate): string =>
  formatCalendarDate(date, 'd MMM yyyy');

export const NumberedPage = ({
  fontFamilies,
  letterhead,
  children,
}: PropsWithChildren<{
  fontFamilies: string[];
  letterhead: Letterhead;
}>): ReactElement => (
  <Page size="A4" style={[styles.page, {fontFamily: fontFamilies}]}>
    {children}
    <Text
      fixed
      style={styles.footer}
      render={({pageNumber, totalPages}) =>
        `Created on ${formatDate(letterhead.createdOn)} · Page ${pageNumber} of ${totalPages}`
      }
    />
  </Page>
);

const PartyBlock = ({
  label,
  party,
}: {
  label: string;
  party: Party;
}): ReactElement => (
  <View style={styles.party}>
    <Text style={sharedStyles.muted}>{label}</Text>
    <Text style={sharedStyles.bold}>{party.name}</Text>
    <Text>{party.details.join('\n')}</Text>
  </View>
);

export const DocumentHeader = ({
  title,
  subtitle,
  letterhead,
}: {
  title: string;
  subtitle: string;
  letterhead: Letterhead;
}): ReactElement => (
  <View>
    <Text style={styles.title}>{title}</Text>
    <Text style={styles.subtitle}>{subtitle}</Text>
    <View style={styles.parties}>
      <PartyBlock label="From" party={letterhead.seller} />
      <PartyBlock label="To" party={letterhead.customer} />
    </View>
  </View>
);

export const sharedStyles = StyleSheet.create({
  bold: {fontWeight: 700},
  muted: {color: MUTED_COLOR},
  section: {marginTop: 18},
  row: {
    flexDirection: 'row',
    columnGap: 6,
    paddingVertical: 4,
    borderBottomWidth: 0.5,
    borderBottomColor: '#D9E5EA',
  },
  headerRow: {
    color: PRIMARY_COLOR,
    fontWeight: 700,
    borderBottomWidth: 1,
    borderBottomColor: PRIMARY_COLOR,
  },
});

const styles = StyleSheet.create({
  page: {
    padding: PAGE_MARGIN,
    paddingBottom: 56,
    color: '#14202B',
    fontSize: 10,
  },
  footer: {
    position: 'absolute',
    bottom: 28,
    left: PAGE_MARGIN,
    color: MUTED_COLOR,
    fontSize: 8,
  },
  title: {color: PRIMARY_COLOR, fontSize: 24, fontWeight: 700},
  subtitle: {fontSize: 12},
  parties: {flexDirection: 'row', columnGap: 24, marginTop: 20},
  party: {flex: 1},
});
