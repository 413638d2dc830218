import {useNavigationState, useRoute} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_HEADER_FONT_SCALE, MIN_TOUCH_SIZE, spacing} from '../theme';
import IconButton from './IconButton';
import Text from './Text';
import {useAppNavigation} from './useAppNavigation';
import {useIsLargeText} from './useIsLargeText';
import {useLayoutWidth} from './useLayoutWidth';

export interface ScreenHeaderProps {
  title: string;
  /** Replaces the back button. Null removes it. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
}

const BackButton = (): React.JSX.Element | null => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {key} = useRoute();
  const isFirstInStack = useNavigationState(
    state => state.routes[0]?.key === key,
  );
  return isFirstInStack ? null : (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
};

const ScreenHeader = ({
  title,
  headerLeft = <BackButton />,
  headerRight,
}: ScreenHeaderProps): React.JSX.Element => {
  const {width: rightWidth, onLayout} = useLayoutWidth();
  // Matching the width of the right side centres the title. Large text needs that width.
  const minLeftWidth = useIsLargeText()
    ? MIN_TOUCH_SIZE
    : Math.max(rightWidth, MIN_TOUCH_SIZE);
  return (
    <View style={styles.header}>
      <View style={[styles.side, {minWidth: minLeftWidth}]}>{headerLeft}</View>
      <Text
        variant="title"
        role="heading"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        isCentered
        numberOfLines={2}
        style={styles.title}>
        {title}
      </Text>
      <View onLayout={onLayout} style={styles.side}>
        {headerRight}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    marginHorizontal: -spacing.xs,
  },
  side: {flexDirection: 'row', alignItems: 'center', minWidth: MIN_TOUCH_SIZE},
  title: {flex: 1},
});

export default ScreenHeader;
