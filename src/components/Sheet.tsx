import {type PropsWithChildren, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {useToast} from '../contexts/ToastContext';
import {
  colors,
  MAX_HEADER_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../theme';
import Text from './Text';
import ToastHost from './ToastHost';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = {duration: 160};

interface Props {
  title: string;
  onClose(): void;
}

/** A bottom sheet that is open while mounted. The backdrop, a drag down and Android's back button call `onClose`. */
const Sheet = ({
  title,
  onClose,
  children,
}: PropsWithChildren<Props>): React.JSX.Element => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {restoreToast} = useToast();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offsetY.get()}],
  }));
  const dragGesture = usePanGesture({
    onUpdate: event => offsetY.set(Math.max(event.translationY, 0)),
    onDeactivate: event => {
      offsetY.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
    },
  });

  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_TIMING));
    return restoreToast;
  }, [offsetY, restoreToast]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose()}>
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={() => onClose()}
            style={[
              styles.dismissArea,
              {minHeight: insets.top + MIN_TOUCH_SIZE},
            ]}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, slideStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <Text
                  variant="title"
                  role="heading"
                  maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                  isCentered>
                  {title}
                </Text>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={[
                styles.content,
                {paddingBottom: insets.bottom + spacing.xl},
              ]}>
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastHost position="top" />
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  fill: {flex: 1},
  dismissArea: {flex: 1, outlineStyle: 'solid', outlineWidth: 0},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: {alignItems: 'center', gap: spacing.md, padding: spacing.gap},
  handle: {
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.tabBar,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});

export default Sheet;
