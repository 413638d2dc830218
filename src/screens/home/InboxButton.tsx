import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useUnreadCount} from '../../queries/notifications';
import {colors, radii, spacing} from '../../theme';

const MAX_BADGE_COUNT = 99;
/** A larger badge would cover the bell. */
const MAX_BADGE_FONT_SCALE = 1.3;

const InboxButton = (): React.JSX.Element => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const count = useUnreadCount();
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={
          count > 0
            ? t('notifications.inbox.unreadLabel', {count})
            : t('notifications.inbox.title')
        }
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text
            variant="small"
            color={colors.onPrimary}
            maxFontSizeMultiplier={MAX_BADGE_FONT_SCALE}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 3,
    right: 2,
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
});

export default InboxButton;
