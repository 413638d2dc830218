import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {type ToastContent, useToast} from '../contexts/ToastContext';
import {radii, shadows, spacing, toneColors} from '../theme';
import Button from './Button';
import Icon from './Icon';
import {TONE_ICONS} from './Notice';
import Text from './Text';
import {useKeyboardHeight} from './useKeyboardHeight';

const TAB_BAR_CLEARANCE = 92;

const ToastMessage = ({
  tone,
  message,
  action,
}: ToastContent): React.JSX.Element => {
  const {hideToast} = useToast();
  const {text, fill} = toneColors[tone];
  return (
    <View
      role="alert"
      style={[
        styles.toast,
        !action && styles.passThrough,
        {backgroundColor: fill, borderColor: text},
      ]}>
      <Icon name={TONE_ICONS[tone]} color={text} />
      <Text variant="label" color={text} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="text"
          isCompact
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
};

const TOAST_CONFIG: ToastConfig = {
  message: ({isVisible, props}: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastMessage {...props} />,
};

/** Draws toasts. A native modal covers the root host, so each sheet mounts its own. */
const ToastHost = ({
  position,
}: {
  position: 'top' | 'bottom';
}): React.JSX.Element => {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS, and an edge-to-edge Android window is not resized.
  const clearance = Math.max(
    useKeyboardHeight() + spacing.lg,
    TAB_BAR_CLEARANCE,
  );
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position={position}
      topOffset={insets.top + spacing.lg}
      bottomOffset={insets.bottom + clearance}
    />
  );
};

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  passThrough: {pointerEvents: 'none'},
  message: {flex: 1, paddingVertical: 14},
});

export default ToastHost;
