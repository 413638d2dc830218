import type {Booking} from '@chalkspot/core/classes/records';
import {canCancelBooking} from '@chalkspot/core/classes/rules';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import DateTile from '../../components/DateTile';
import Divider from '../../components/Divider';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useIsLargeText} from '../../components/useIsLargeText';
import {usePendingAction} from '../../components/usePendingAction';
import {useIsOffline} from '../../contexts/RuntimeContext';
import {joinDetails} from '../../i18n/format';
import {useShareCalendarEvent} from '../../queries/classes/bookings';
import {colors, spacing} from '../../theme';
import BookingNotices from './BookingNotices';
import BookingPill from './BookingPill';
import CancelButton from './CancelButton';
import TagRow from './TagRow';
import {useClassText} from './useClassText';

const CalendarButton = ({booking}: {booking: Booking}): React.JSX.Element => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const shareCalendarEvent = useShareCalendarEvent();
  const {isPending, runAction} = usePendingAction(() =>
    shareCalendarEvent(booking),
  );
  return (
    <IconButton
      icon="calendar-plus"
      label={t('classes.actions.addToCalendar')}
      color={colors.primary}
      isDisabled={isOffline || isPending}
      onPress={runAction}
    />
  );
};

interface Props {
  booking: Booking;
  /** The member's upcoming bookings. */
  bookings: Booking[];
  now: Date;
  onCancel(booking: Booking): void;
}

const UpcomingRow = ({
  booking,
  bookings,
  now,
  onCancel,
}: Props): React.JSX.Element => {
  const navigation = useAppNavigation();
  const text = useClassText();
  const {id, session} = booking;
  const canCancel = canCancelBooking(booking, now);
  const isLargeText = useIsLargeText();
  const calendarButton = <CalendarButton key={id} booking={booking} />;
  return (
    <ListRow
      title={joinDetails(session.name, text.formatTime(session.startsAt))}
      subtitle={joinDetails(session.coachName, text.getBranchName(session))}
      leading={<DateTile date={session.date} />}
      action={canCancel && !isLargeText && calendarButton}
      onPress={() => navigation.navigate('BookingDetail', {id})}
      footer={
        <>
          <BookingNotices booking={booking} bookings={bookings} />
          {canCancel && (
            <>
              <Divider />
              <View style={styles.footer}>
                <Text
                  variant="caption"
                  style={isLargeText ? styles.fullWidthTerms : styles.terms}>
                  {text.describeCancelTerms(booking, now)}
                </Text>
                {isLargeText && calendarButton}
                <CancelButton
                  isCompact
                  booking={booking}
                  now={now}
                  onPress={onCancel}
                />
              </View>
            </>
          )}
        </>
      }>
      <TagRow>
        <BookingPill booking={booking} now={now} />
      </TagRow>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  terms: {flex: 1},
  fullWidthTerms: {width: '100%'},
});

export default UpcomingRow;
