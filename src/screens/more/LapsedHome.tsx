import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Text from '../../components/Text';
import {useSession} from '../../contexts/SessionContext';
import {useGym} from '../../queries/gyms';
import SignOutButton from '../auth/SignOutButton';
import BillingMenuRow from '../billing/BillingMenuRow';
import DocumentsMenuRow from '../documents/DocumentsMenuRow';
import BlockedEntryCode from '../membership/BlockedEntryCode';
import MembershipCard from '../membership/MembershipCard';
import {useEntryBlocker} from '../membership/useEntryBlocker';

const ENTRY_CODE_SIDE = 120;

const LapsedHome = (): React.JSX.Element => {
  const {t} = useTranslation();
  const {name, contactPhone, contactEmail} = useGym();
  const {isTemporary} = useSession();
  const entryBlocker = useEntryBlocker();
  return (
    <Screen title={name}>
      <ScrollContent>
        <Notice tone="warning" message={t('auth.noMembership')} />
        {entryBlocker && !isTemporary && (
          <BlockedEntryCode blocker={entryBlocker} maxSide={ENTRY_CODE_SIDE} />
        )}
        <MembershipCard />
        <Card>
          <Text>{t('more.readOnlyHint')}</Text>
          {contactPhone !== null && (
            <DetailRow label={t('more.contactPhone')} value={contactPhone} />
          )}
          {contactEmail !== null && (
            <DetailRow label={t('more.contactEmail')} value={contactEmail} />
          )}
        </Card>
        <BillingMenuRow />
        <DocumentsMenuRow />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
};

export default LapsedHome;
