import type {
  Membership,
  MembershipStatus,
} from '@chalkspot/core/membership/contract';
import {findEntryBlocker} from '@chalkspot/core/membership/milestones';
import type {CalendarDate} from '@chalkspot/core/time';
import {useTranslation} from 'react-i18next';
import StatusPill from '../../components/StatusPill';
import type {Tone} from '../../theme';

const TONE_BY_STATUS: Record<MembershipStatus | 'notStarted', Tone> = {
  active: 'good',
  frozen: 'info',
  freezePending: 'warning',
  expired: 'bad',
  cancelled: 'bad',
  notStarted: 'neutral',
};

interface Props {
  membership: Membership;
  today: CalendarDate;
}

const MembershipStatusPill = ({
  membership,
  today,
}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const status = findEntryBlocker(membership, today)?.kind ?? membership.status;
  return (
    <StatusPill
      tone={TONE_BY_STATUS[status]}
      label={t(`membership.status.${status}`)}
    />
  );
};

export default MembershipStatusPill;
