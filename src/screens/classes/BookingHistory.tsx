import type {BookingEvent} from '@chalkspot/core/classes/records';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import Icon, {type IconName} from '../../components/Icon';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import {DATE_PATTERNS} from '../../i18n/datePatterns';
import {spacing} from '../../theme';
import {useClassText} from './useClassText';

const EVENT_ICONS: Record<BookingEvent['type'], IconName> = {
  booked: 'calendar-check-outline',
  waitlisted: 'timer-sand',
  promoted: 'arrow-up-circle-outline',
  moved: 'calendar-arrow-right',
  cancelled: 'close-circle-outline',
  lateCancel: 'clock-alert-outline',
  lateMarkRemoved: 'undo',
  leftWaitlist: 'close-circle-outline',
  removedByDesk: 'account-remove-outline',
  classCancelled: 'calendar-remove-outline',
  coverEnded: 'account-remove-outline',
  attended: 'check-circle-outline',
  noShow: 'alert-circle-outline',
  attendanceCleared: 'undo',
};

const BookingHistory = ({
  events,
}: {
  events: BookingEvent[];
}): React.JSX.Element => {
  const {t} = useTranslation();
  const {formatTime, formatDuration} = useClassText();
  return (
    <>
      <SectionHeader title={t('classes.history.title')} />
      <Card style={styles.card}>
        {events.map(({type, occurredAt, classStartsAt}, index) => (
          <View key={index} accessible style={styles.event}>
            <Icon name={EVENT_ICONS[type]} />
            <View style={styles.texts}>
              <Text variant="label">
                {t(`classes.history.events.${type}`, {
                  time: formatTime(
                    classStartsAt,
                    DATE_PATTERNS.weekdayDateTime,
                  ),
                })}
              </Text>
              <Text variant="caption">
                {formatTime(occurredAt, DATE_PATTERNS.fullDateTime)}
              </Text>
              {type === 'lateCancel' && (
                <Text variant="caption">
                  {t('classes.history.beforeStart', {
                    duration: formatDuration(
                      differenceInMinutes(classStartsAt, occurredAt),
                    ),
                  })}
                </Text>
              )}
            </View>
          </View>
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  event: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  texts: {flex: 1, gap: 1},
});

export default BookingHistory;
