import {useTranslation} from 'react-i18next';
import ActionRow from '../../components/ActionRow';
import Button from '../../components/Button';
import Text from '../../components/Text';
import {useMarkAllRead, useUnreadCount} from '../../queries/notifications';

const MIN_COUNT_WIDTH = 100;

const UnreadSummary = ({newestId}: {newestId: string}): React.JSX.Element => {
  const {t} = useTranslation();
  const count = useUnreadCount();
  const markAllRead = useMarkAllRead();
  return (
    <ActionRow
      minContentWidth={MIN_COUNT_WIDTH}
      action={
        <Button
          variant="secondary"
          isCompact
          needsConnection
          isDisabled={count === 0}
          label={t('notifications.inbox.markAllRead')}
          onPress={() => markAllRead.mutateAsync({query: {newestId}})}
        />
      }>
      <Text variant="heading">
        {t('notifications.inbox.unreadCount', {count})}
      </Text>
    </ActionRow>
  );
};

export default UnreadSummary;
