import type {Booking, ScheduledClass} from '@chalkspot/core/classes/records';
import {
  findActiveBooking,
  findOverlappingBooking,
} from '@chalkspot/core/classes/rules';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useIsLargeText} from '../../components/useIsLargeText';
import {joinDetails} from '../../i18n/format';
import {colors, spacing, toneColors} from '../../theme';
import Availability from './Availability';
import BookButton from './BookButton';
import BookingPill from './BookingPill';
import CancelButton from './CancelButton';
import TagRow from './TagRow';
import {useClassText} from './useClassText';

interface Props {
  session: ScheduledClass;
  /** The member's upcoming bookings. */
  bookings: Booking[];
  now: Date;
  onCancel(booking: Booking): void;
}

const ScheduleRow = ({
  session,
  bookings,
  now,
  onCancel,
}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const text = useClassText();
  const isLargeText = useIsLargeText();
  const booking = findActiveBooking(session, bookings);
  const refusal = text.describeRefusal(session, now);
  const overlap = !refusal && findOverlappingBooking(session, bookings);
  return (
    <ListRow
      title={session.name}
      subtitle={joinDetails(session.coachName, text.getBranchName(session))}
      onPress={() => navigation.navigate('ClassDetail', {id: session.id})}
      leading={
        <View style={isLargeText ? styles.timeLine : styles.timeColumn}>
          <Text variant="heading" color={colors.primary}>
            {text.formatTime(session.startsAt)}
          </Text>
          <Text variant="caption">
            {t('classes.time.minutes', {minutes: session.durationMin})}
          </Text>
        </View>
      }
      trailing={
        refusal && !booking ? (
          <Icon name="lock-outline" color={colors.textMuted} />
        ) : null
      }
      footer={
        overlap && (
          <Text variant="caption" color={toneColors.warning.text}>
            {text.describeOverlap(overlap)}
          </Text>
        )
      }
      action={
        booking ? (
          <CancelButton
            isCompact
            booking={booking}
            now={now}
            onPress={onCancel}
          />
        ) : (
          !refusal && (
            <BookButton
              key={session.id}
              isCompact
              session={session}
              bookings={bookings}
              now={now}
            />
          )
        )
      }>
      <TagRow>
        {booking && <BookingPill booking={booking} now={now} />}
        {refusal ? (
          <Text variant="caption">{refusal}</Text>
        ) : (
          booking?.status !== 'waitlisted' && (
            <Availability session={session} isPlain={booking !== undefined} />
          )
        )}
      </TagRow>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  timeColumn: {minWidth: 48, gap: 1},
  timeLine: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
  },
});

export default ScheduleRow;
