import type {Membership} from '@chalkspot/core/membership/contract';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import {formatFullDate} from '../../i18n/format';
import {useGym} from '../../queries/gyms';

const MembershipFacts = ({
  membership,
}: {
  membership: Membership;
}): React.JSX.Element => {
  const {t} = useTranslation();
  const {branchIds, startDate, endDate, renewalDate, autoRenew} = membership;
  const branchNames = useGym()
    .branches.filter(branch => branchIds.includes(branch.id))
    .map(branch => branch.name);
  return (
    <Card>
      <DetailRow
        label={t('membership.branches')}
        value={branchNames.join(', ')}
      />
      <DetailRow
        label={t('membership.startDate')}
        value={formatFullDate(startDate)}
      />
      <DetailRow
        label={t('membership.endDate')}
        value={formatFullDate(endDate)}
      />
      <DetailRow
        label={t('membership.renewalDate')}
        value={
          renewalDate ? formatFullDate(renewalDate) : t('membership.noRenewal')
        }
      />
      <DetailRow
        label={t('membership.autoRenew.label')}
        value={t(
          autoRenew ? 'membership.autoRenew.on' : 'membership.autoRenew.off',
        )}
      />
      <DetailRow
        label={t('membership.freezeDays')}
        value={t('membership.freezeDaysValue', {
          used: membership.freezeDaysUsed,
          allowed: membership.freezeDaysAllowed,
        })}
      />
    </Card>
  );
};

export default MembershipFacts;
