import type {ClassSession} from '@chalkspot/core/classes/records';
import {
  findActiveBooking,
  getBookingRefusal,
  isActiveBooking,
} from '@chalkspot/core/classes/rules';
import {useTranslation} from 'react-i18next';
import DateTile from '../../components/DateTile';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useServerNow} from '../../contexts/useServerNow';
import {joinDetails} from '../../i18n/format';
import {formatLabelledGymTime} from '../../i18n/gymTime';
import {useUpcomingBookings} from '../../queries/classes/bookings';
import {useUsualClass} from '../../queries/classes/schedule';
import {useGym} from '../../queries/gyms';
import {colors} from '../../theme';
import BookButton from './BookButton';
import BookingNotices from './BookingNotices';
import BookingPill from './BookingPill';
import TagRow from './TagRow';
import {useClassText} from './useClassText';

const chevron = <Icon name="chevron-right" color={colors.text} />;

/** The next booking, and the member's usual class while it can be booked. */
const HomeClassCards = (): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const text = useClassText();
  const {timezone} = useGym();
  const now = useServerNow();
  const {query, bookings} = useUpcomingBookings(now);
  const nextBooking = bookings.find(isActiveBooking);
  const usualClass = useUsualClass();
  const isUsualClassOffered =
    usualClass !== undefined &&
    !getBookingRefusal(usualClass, now) &&
    !findActiveBooking(usualClass, bookings);

  const formatTitle = ({name, startsAt}: ClassSession): string =>
    joinDetails(name, formatLabelledGymTime(t, startsAt, timezone));

  return (
    <>
      {nextBooking && (
        <ListRow
          title={formatTitle(nextBooking.session)}
          subtitle={t('classes.home.next', {
            countdown: text.formatCountdown(nextBooking.session, now),
          })}
          leading={<DateTile date={nextBooking.session.date} />}
          trailing={chevron}
          footer={<BookingNotices booking={nextBooking} bookings={bookings} />}
          onPress={() =>
            navigation.navigate('BookingDetail', {id: nextBooking.id})
          }>
          <TagRow>
            <BookingPill booking={nextBooking} now={now} />
            <Text variant="caption">
              {text.getBranchName(nextBooking.session)}
            </Text>
          </TagRow>
        </ListRow>
      )}
      {query.data && !nextBooking && (
        <ListRow
          title={t('classes.home.emptyTitle')}
          subtitle={t('classes.actions.findClass')}
          leading={<IconTile icon="calendar-month" />}
          trailing={chevron}
          onPress={() =>
            navigation.navigate('ClassesTab', {
              screen: 'Classes',
              params: {view: 'schedule'},
              pop: true,
            })
          }
        />
      )}
      {isUsualClassOffered && (
        <ListRow
          title={formatTitle(usualClass)}
          subtitle={joinDetails(
            t('classes.home.usual'),
            text.describeAvailability(usualClass),
          )}
          leading={<DateTile date={usualClass.date} />}
          action={
            <BookButton
              isCompact
              session={usualClass}
              bookings={bookings}
              now={now}
            />
          }
          onPress={() =>
            navigation.navigate('ClassDetail', {id: usualClass.id})
          }
        />
      )}
    </>
  );
};

export default HomeClassCards;
