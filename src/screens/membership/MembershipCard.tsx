import {formatCalendarDate} from '@chalkspot/core/time';
import {useTranslation} from 'react-i18next';
import ListRow from '../../components/ListRow';
import {DATE_PATTERNS} from '../../i18n/datePatterns';
import {useMembership} from '../../queries/membership';
import MembershipStatusPill from './MembershipStatusPill';

const MembershipCard = (): React.JSX.Element | null => {
  const {t} = useTranslation();
  const membership = useMembership();
  if (!membership) {
    return null;
  }
  const {planName, status, autoRenew, renewalDate, endDate} = membership;
  const subtitle =
    autoRenew && renewalDate
      ? t('membership.renewsOn', {
          date: formatCalendarDate(renewalDate, DATE_PATTERNS.fullDate),
        })
      : t('membership.endsOn', {
          date: formatCalendarDate(endDate, DATE_PATTERNS.fullDate),
        });
  return (
    <ListRow
      title={planName}
      subtitle={subtitle}
      trailing={<MembershipStatusPill status={status} />}
    />
  );
};

export default MembershipCard;
