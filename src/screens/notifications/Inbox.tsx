import type {Notification} from '@chalkspot/core/notifications/contract';
import {CommonActions} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import QueryList from '../../components/query/QueryList';
import Screen from '../../components/Screen';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useIsOffline} from '../../contexts/RuntimeContext';
import {resolveLink} from '../../links';
import {useInbox, useMarkRead} from '../../queries/notifications';
import InboxRow from './InboxRow';
import UnreadSummary from './UnreadSummary';

const Inbox = (): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const {query, items} = useInbox();
  const markRead = useMarkRead();
  const [newestItem] = items;

  const openItem = ({id, readAt, link}: Notification): void => {
    if (readAt === null && !isOffline) {
      markRead.mutate({params: {id}});
    }
    const target = resolveLink(link);
    if (target) {
      navigation.dispatch(CommonActions.navigate(target.screen, target.params));
    }
  };

  return (
    <Screen title={t('notifications.inbox.title')}>
      <QueryList
        query={query}
        items={items}
        getKey={item => item.id}
        renderItem={item => (
          <InboxRow notification={item} onPress={() => openItem(item)} />
        )}
        header={newestItem && <UnreadSummary newestId={newestItem.id} />}
        empty={{
          icon: 'inbox-outline',
          title: t('notifications.inbox.emptyTitle'),
          message: t('notifications.inbox.emptyMessage'),
        }}
      />
    </Screen>
  );
};

export default Inbox;
