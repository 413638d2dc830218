import type {Notification} from '@chalkspot/core/notifications/contract';
import {format} from 'date-fns/format';
import {isThisYear} from 'date-fns/isThisYear';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import type {IconName} from '../../components/Icon';
import IconTile from '../../components/IconTile';
import StatusPill from '../../components/StatusPill';
import Text from '../../components/Text';
import {DATE_PATTERNS} from '../../i18n/datePatterns';
import {spacing} from '../../theme';

const ICON_BY_TYPE: Record<Notification['type'], IconName> = {
  reminder: 'calendar-clock',
  payment: 'wallet-outline',
  announcement: 'bullhorn-outline',
};

interface Props {
  notification: Notification;
  onPress(): void;
}

const InboxRow = ({
  notification: {type, title, body, readAt, createdAt},
  onPress,
}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const isUnread = readAt === null;
  const time = format(
    createdAt,
    isThisYear(createdAt) ? DATE_PATTERNS.dayMonthTime : DATE_PATTERNS.fullDate,
  );
  return (
    <Card isTinted={!isUnread} onPress={onPress} style={styles.row}>
      <IconTile icon={ICON_BY_TYPE[type]} isOnTintedRow={!isUnread} />
      <View style={styles.texts}>
        <Text variant="heading">{title}</Text>
        <Text>{body}</Text>
        <View style={styles.footer}>
          <Text variant="caption">{time}</Text>
          {isUnread && (
            <StatusPill tone="info" label={t('notifications.inbox.unread')} />
          )}
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  texts: {flex: 1, gap: spacing.xs},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: 20,
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});

export default InboxRow;
