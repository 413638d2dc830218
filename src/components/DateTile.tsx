import {type CalendarDate, formatCalendarDate} from '@chalkspot/core/time';
import {StyleSheet, View} from 'react-native';
import {DATE_PATTERNS} from '../i18n/datePatterns';
import {colors, radii, spacing} from '../theme';
import Text from './Text';

interface Props {
  date: CalendarDate;
  isOnTintedRow?: boolean;
}

const DateTile = ({date, isOnTintedRow}: Props): React.JSX.Element => (
  <View style={[styles.tile, isOnTintedRow && styles.onTintedRow]}>
    <Text variant="small" color={colors.textMuted} style={styles.weekday}>
      {formatCalendarDate(date, DATE_PATTERNS.weekday)}
    </Text>
    <Text variant="figure" color={colors.primary}>
      {formatCalendarDate(date, DATE_PATTERNS.day)}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  tile: {
    minWidth: 48,
    minHeight: 50,
    padding: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.row,
  },
  onTintedRow: {backgroundColor: colors.card},
  weekday: {textTransform: 'uppercase'},
});

export default DateTile;
