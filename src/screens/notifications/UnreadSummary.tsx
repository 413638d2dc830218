import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import Text from '../../components/Text';
import {useMarkAllRead, useUnreadCount} from '../../queries/notifications';

const UnreadSummary = ({newestId}: {newestId: string}): React.JSX.Element => {
  const {t} = useTranslation();
  const count = useUnreadCount();
  const markAllRead = useMarkAllRead();
  return (
    <View style={styles.row}>
      <Text variant="heading">
        {t('notifications.inbox.unreadCount', {count})}
      </Text>
      <Button
        variant="secondary"
        isCompact
        needsConnection
        isDisabled={count === 0}
        label={t('notifications.inbox.markAllRead')}
        onPress={() => markAllRead.mutateAsync({query: {newestId}})}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

export default UnreadSummary;
