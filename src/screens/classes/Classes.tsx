import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import type {CalendarDate} from '@chalkspot/core/time';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Screen from '../../components/Screen';
import SegmentedSwitch from '../../components/SegmentedSwitch';
import UnderlinedTabs from '../../components/UnderlinedTabs';
import {useServerNow} from '../../contexts/useServerNow';
import type {ScreenProps, TabParams} from '../../routes';
import GymTimeNote from './GymTimeNote';
import PastBookings from './PastBookings';
import Schedule from './Schedule';
import UpcomingBookings from './UpcomingBookings';

const BOOKING_VIEWS = ['upcoming', 'past'] as const;

const Classes = ({
  navigation,
  route,
}: ScreenProps<'Classes'>): React.JSX.Element => {
  const {t} = useTranslation();
  const now = useServerNow();
  const view = route.params?.view ?? 'schedule';
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();

  // The tab always opens on today's schedule, so that a class is at most three taps from Home.
  useEffect(
    () =>
      navigation
        .getParent<BottomTabNavigationProp<TabParams>>()
        .addListener('tabPress', () => {
          setSelectedDate(undefined);
          navigation.popTo('Classes', {view: 'schedule'});
        }),
    [navigation],
  );

  return (
    <Screen title={t('classes.title')}>
      <SegmentedSwitch
        options={[
          {value: true, label: t('classes.views.schedule')},
          {value: false, label: t('classes.views.bookings')},
        ]}
        value={view === 'schedule'}
        onChange={isSchedule =>
          navigation.setParams({view: isSchedule ? 'schedule' : 'upcoming'})
        }
      />
      {view !== 'schedule' && (
        <UnderlinedTabs
          options={BOOKING_VIEWS.map(value => ({
            value,
            label: t(`classes.views.${value}`),
          }))}
          value={view}
          onChange={value => navigation.setParams({view: value})}
        />
      )}
      <GymTimeNote instant={now} />
      {view === 'schedule' && (
        <Schedule selectedDate={selectedDate} onSelectDate={setSelectedDate} />
      )}
      {view === 'upcoming' && (
        <UpcomingBookings
          onFindClass={() => navigation.setParams({view: 'schedule'})}
        />
      )}
      {view === 'past' && <PastBookings />}
    </Screen>
  );
};

export default Classes;
