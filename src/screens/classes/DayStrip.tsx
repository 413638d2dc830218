import {listScheduleDates} from '@chalkspot/core/classes/rules';
import {type CalendarDate, formatCalendarDate} from '@chalkspot/core/time';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {type ScrollView, StyleSheet, View} from 'react-native';
import HorizontalScroll from '../../components/HorizontalScroll';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {DATE_PATTERNS} from '../../i18n/datePatterns';
import {colors, radii, shadows, spacing} from '../../theme';
import {useClassText} from './useClassText';

interface Props {
  today: CalendarDate;
  selectedDate: CalendarDate;
  bookedDates: CalendarDate[];
  onSelect(date: CalendarDate): void;
}

const DayStrip = ({
  today,
  selectedDate,
  bookedDates,
  onSelect,
}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const {formatDay} = useClassText();
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (selectedDate === today) {
      scrollRef.current?.scrollTo({x: 0, animated: false});
    }
  }, [selectedDate, today]);

  const renderDay = (date: CalendarDate): React.JSX.Element => {
    const isSelected = date === selectedDate;
    const hasBooking = bookedDates.includes(date);
    const day = formatDay(date, today);
    const color = isSelected ? colors.onPrimary : undefined;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={
          hasBooking ? t('classes.schedule.dayWithBooking', {day}) : day
        }
        onPress={() => onSelect(date)}
        style={[styles.day, isSelected && styles.selected]}>
        <Text variant="caption" color={color}>
          {date === today
            ? day
            : formatCalendarDate(date, DATE_PATTERNS.weekday)}
        </Text>
        <Text variant="heading" color={color}>
          {formatCalendarDate(date, DATE_PATTERNS.day)}
        </Text>
        <View style={[styles.dot, !hasBooking && styles.hidden]} />
      </Touchable>
    );
  };

  return (
    <HorizontalScroll ref={scrollRef}>
      <View
        role="radiogroup"
        aria-label={t('classes.schedule.day')}
        style={styles.strip}>
        {listScheduleDates(today).map(renderDay)}
      </View>
    </HorizontalScroll>
  );
};

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', gap: 6},
  day: {
    minWidth: 50,
    alignItems: 'center',
    gap: 1,
    padding: spacing.xs,
    paddingTop: 7,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selected: {backgroundColor: colors.primary},
  dot: {width: 6, height: 6, borderRadius: 3, backgroundColor: colors.ring},
  hidden: {opacity: 0},
});

export default DayStrip;
