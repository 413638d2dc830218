import {getMilestone} from '@chalkspot/core/membership/milestones';
import {isLapsedStatus} from '@chalkspot/core/membership/status';
import {formatCalendarDate} from '@chalkspot/core/time';
import {useTranslation} from 'react-i18next';
import ListRow from '../../components/ListRow';
import {useAppNavigation} from '../../components/useAppNavigation';
import {DATE_PATTERNS} from '../../i18n/datePatterns';
import {useGymClock} from '../../queries/gymClock';
import {useMembership} from '../../queries/membership';
import EntryCodeButton from './EntryCodeButton';
import MembershipStatusPill from './MembershipStatusPill';

const MembershipCard = (): React.JSX.Element | null => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const membership = useMembership();
  const {today} = useGymClock();
  if (!membership) {
    return null;
  }
  const {planName, status} = membership;
  const {kind, date} = getMilestone(membership, today);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  const datePattern = isThisYear
    ? DATE_PATTERNS.dayMonth
    : DATE_PATTERNS.fullDate;
  return (
    <ListRow
      title={planName}
      badge={<MembershipStatusPill membership={membership} today={today} />}
      subtitle={t(`membership.milestone.${kind}`, {
        date: formatCalendarDate(date, datePattern),
      })}
      action={
        !isLapsedStatus(status) && (
          <EntryCodeButton canEnter={status !== 'frozen'} />
        )
      }
      onPress={() => navigation.navigate('Membership')}
    />
  );
};

export default MembershipCard;
