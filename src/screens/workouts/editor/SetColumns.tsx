import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Text from '../../../components/Text';
import {colors, MIN_TOUCH_SIZE, spacing} from '../../../theme';
import {useEditor} from './EditorContext';

const COLUMNS_BY_SLOT = {
  active: ['set', 'lastTime', 'weight', 'reps', 'done'],
  correction: ['set', 'weight', 'reps', 'done'],
} as const;

/** A set's columns, its controls and the logger's bars must each fit 320 points, so their text scales less. */
export const MAX_COLUMN_FONT_SCALE = 1.3;

/** The headings above the set rows. */
const SetColumns = (): React.JSX.Element => {
  const {t, slot} = useEditor();
  return (
    <View aria-hidden style={columnStyles.row}>
      {COLUMNS_BY_SLOT[slot].map(column => (
        <Text
          key={column}
          variant="small"
          color={colors.textMuted}
          isCentered
          maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
          style={[columnStyles[column], styles.heading]}>
          {t(`workouts.logger.columns.${column}`)}
        </Text>
      ))}
    </View>
  );
};

export const columnStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 3,
  },
  set: {width: 28, alignItems: 'center'},
  lastTime: {flex: 9},
  weight: {flex: 8},
  reps: {flex: 6, minWidth: MIN_TOUCH_SIZE},
  done: {width: MIN_TOUCH_SIZE},
});

const styles = StyleSheet.create({
  heading: {fontSize: 11, textTransform: 'uppercase'},
});

export default memo(SetColumns);
