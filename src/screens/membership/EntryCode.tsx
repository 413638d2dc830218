import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {spacing} from '../../theme';
import MemberSummary from '../profile/MemberSummary';
import BlockedEntryCode from './BlockedEntryCode';
import LiveEntryCode from './LiveEntryCode';
import {useEntryBlocker} from './useEntryBlocker';

const EntryCode = (): React.JSX.Element => {
  const {t} = useTranslation();
  const blocker = useEntryBlocker();
  return (
    <Screen title={t('membership.entry.title')}>
      <ScrollContent contentContainerStyle={styles.content}>
        <MemberSummary />
        {blocker ? <BlockedEntryCode blocker={blocker} /> : <LiveEntryCode />}
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.lg},
});

export default EntryCode;
