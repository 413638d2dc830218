import type {MembershipStatus} from '@chalkspot/core/membership/contract';
import {useTranslation} from 'react-i18next';
import StatusPill from '../../components/StatusPill';
import type {Tone} from '../../theme';

const TONE_BY_STATUS: Record<MembershipStatus, Tone> = {
  active: 'good',
  frozen: 'info',
  freezePending: 'warning',
  expired: 'bad',
  cancelled: 'bad',
};

const MembershipStatusPill = ({
  status,
}: {
  status: MembershipStatus;
}): React.JSX.Element => {
  const {t} = useTranslation();
  return (
    <StatusPill
      tone={TONE_BY_STATUS[status]}
      label={t(`membership.status.${status}`)}
    />
  );
};

export default MembershipStatusPill;
