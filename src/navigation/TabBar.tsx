import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import type {TabParams} from '../routes';
import {colors, fonts, radii, shadows, spacing} from '../theme';

const BOTTOM_MARGIN = 15;
/** Five labels share one row, so they scale less than other text. */
const MAX_LABEL_SCALE = 1.15;

const TAB_APPEARANCE = {
  HomeTab: {icon: 'home', labelKey: 'common.tabs.home'},
  ClassesTab: {icon: 'calendar-month', labelKey: 'common.tabs.classes'},
  WorkoutsTab: {icon: 'dumbbell', labelKey: 'common.tabs.workouts'},
  ActivityTab: {icon: 'run', labelKey: 'common.tabs.activity'},
  MoreTab: {icon: 'dots-horizontal', labelKey: 'common.tabs.more'},
} as const;

const TabBar = ({
  state,
  navigation,
  insets,
}: BottomTabBarProps): React.JSX.Element => {
  const {t} = useTranslation();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const bottom = insets.bottom + BOTTOM_MARGIN;
  return (
    <View
      role="tablist"
      onLayout={event =>
        reportHeight?.(event.nativeEvent.layout.height + bottom)
      }
      style={[styles.bar, {bottom}]}>
      {state.routes.map((route, index) => {
        const {icon, labelKey} = TAB_APPEARANCE[route.name as keyof TabParams];
        const isSelected = index === state.index;
        const selectTab = (): void => {
          // The selected tab's stack pops to its first screen on this event.
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected) {
            navigation.navigate(route.name);
          }
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}>
            <View style={[styles.disc, isSelected && styles.selectedDisc]}>
              <Icon
                name={icon}
                color={isSelected ? colors.primary : colors.text}
              />
            </View>
            <Text
              variant="small"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={isSelected && styles.selectedLabel}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.gap,
    right: spacing.gap,
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.tabBar,
    boxShadow: shadows.floating,
  },
  tab: {flex: 1, alignItems: 'center', gap: 1, paddingVertical: 6},
  disc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 19,
    overflow: 'hidden',
  },
  selectedDisc: {backgroundColor: colors.card},
  selectedLabel: {fontFamily: fonts.bold},
});

export default TabBar;
