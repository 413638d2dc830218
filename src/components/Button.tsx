import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useIsOffline} from '../contexts/RuntimeContext';
import {colors, radii, spacing} from '../theme';
import Icon, {type IconName} from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import {usePendingAction} from './usePendingAction';

const VARIANT_COLORS = {
  primary: {
    fill: colors.primary,
    border: colors.primary,
    text: colors.onPrimary,
  },
  secondary: {fill: colors.card, border: colors.primary, text: colors.primary},
  danger: {fill: colors.danger, border: colors.danger, text: colors.onPrimary},
  text: {fill: 'transparent', border: 'transparent', text: colors.primary},
};

export interface ButtonProps {
  label: string;
  /** Return a promise to keep the button busy, and ignore further presses, until it settles. */
  onPress(): unknown;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** The name for screen readers, when `label` alone does not say what it acts on. */
  accessibilityLabel?: string;
  /** The size for a row or a header. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Disables the button while offline. A full-size button also says why. */
  needsConnection?: boolean;
}

const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isCompact,
  isBusy,
  isDisabled,
  needsConnection = false,
}: ButtonProps): React.JSX.Element => {
  const {t} = useTranslation();
  const isBlockedOffline = useIsOffline() && needsConnection;
  const {isPending, runAction} = usePendingAction(onPress);
  const showsSpinner = isBusy || isPending;
  const {fill, border, text} = VARIANT_COLORS[variant];
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={accessibilityLabel ?? label}
        aria-busy={showsSpinner}
        accessibilityHint={isBlockedOffline ? t('common.offline') : undefined}
        disabled={isDisabled || showsSpinner || isBlockedOffline}
        onPress={runAction}
        style={[
          styles.button,
          !isCompact && styles.fullSize,
          {backgroundColor: fill, borderColor: border},
        ]}>
        <View style={[styles.content, showsSpinner && styles.hidden]}>
          {icon && <Icon name={icon} size={20} color={text} />}
          <Text
            variant={isCompact ? 'strong' : 'heading'}
            color={text}
            isCentered>
            {label}
          </Text>
        </View>
        {showsSpinner && (
          <ActivityIndicator
            aria-hidden
            color={text}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Touchable>
      {isBlockedOffline && !isCompact && (
        <Text variant="caption" isCentered>
          {t('common.offline')}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: spacing.xs, maxWidth: '100%'},
  button: {
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  fullSize: {minHeight: 52},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  hidden: {opacity: 0},
});

export default Button;
