import type {FreezeRequest} from '@chalkspot/core/membership/contract';
import {formatFreezePeriod} from '@chalkspot/core/membership/freezeRules';
import {isLapsedStatus} from '@chalkspot/core/membership/status';
import {useTranslation} from 'react-i18next';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import QueryView from '../../components/query/QueryView';
import Screen from '../../components/Screen';
import {useGymClock} from '../../queries/gymClock';
import {useMembershipQuery} from '../../queries/membership';
import CancelAutoRenewButton from './CancelAutoRenewButton';
import FreezeButton from './FreezeButton';
import MembershipFacts from './MembershipFacts';
import MembershipStatusPill from './MembershipStatusPill';

const FreezeNotice = ({freeze}: {freeze: FreezeRequest}): React.JSX.Element => {
  const {t} = useTranslation();
  const dates = formatFreezePeriod(freeze);
  return freeze.status === 'pending' ? (
    <Notice
      tone="warning"
      icon="clock-outline"
      message={t('membership.freeze.pending', {dates})}
    />
  ) : (
    <Notice
      tone="info"
      icon="snowflake"
      message={t('membership.freeze.approved', {dates})}
    />
  );
};

const Membership = (): React.JSX.Element => {
  const {t} = useTranslation();
  const query = useMembershipQuery();
  const {today} = useGymClock();
  return (
    <Screen title={t('membership.title')}>
      <QueryView query={query}>
        {membership => (
          <>
            <ListRow
              leading={<IconTile icon="card-account-details-outline" />}
              title={membership.planName}>
              <MembershipStatusPill membership={membership} today={today} />
            </ListRow>
            {membership.freezes.map(freeze => (
              <FreezeNotice key={freeze.id} freeze={freeze} />
            ))}
            <MembershipFacts membership={membership} />
            {!isLapsedStatus(membership.status) && (
              <>
                <FreezeButton membership={membership} today={today} />
                {membership.autoRenew && (
                  <CancelAutoRenewButton
                    endDate={membership.endDate}
                    today={today}
                  />
                )}
              </>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default Membership;
