import type {ActivityDay} from '@chalkspot/core/activity/days';
import {
  countDaysBetween,
  formatCalendarDate,
  getWeekStart,
} from '@chalkspot/core/time';
import {daysInWeek} from 'date-fns/constants';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {type GestureResponderEvent, StyleSheet, View} from 'react-native';
import Svg, {Rect, Text as SvgText} from 'react-native-svg';
import {useLayoutWidth} from '../../components/useLayoutWidth';
import {DATE_PATTERNS} from '../../i18n/datePatterns';
import {colors, fonts, MIN_TOUCH_SIZE, radii} from '../../theme';
import {getStepShade} from './stepShade';

const HEADER_HEIGHT = 20;
const ROW_HEIGHT = MIN_TOUCH_SIZE;
const CELL_INSET = 3;
const TEXT_PROPS = {
  fontFamily: fonts.medium,
  fontSize: 12,
  textAnchor: 'middle',
  dy: 4,
} as const;

interface Props {
  /** Consecutive days, oldest first. */
  days: ActivityDay[];
  goal: number;
  selectedIndex: number;
  onSelect(index: number): void;
}

/** Weeks from Monday to Sunday, with each day shaded by its steps. */
const MonthGrid = ({
  days,
  goal,
  selectedIndex,
  onSelect,
}: Props): React.JSX.Element => {
  const {t} = useTranslation();
  const {width, onLayout} = useLayoutWidth();
  const [firstDay] = days;
  const firstColumn = firstDay
    ? countDaysBetween(getWeekStart(firstDay.date), firstDay.date)
    : 0;
  const columnWidth = width / daysInWeek;
  const getCellX = (index: number): number =>
    ((firstColumn + index) % daysInWeek) * columnWidth;
  const getCellY = (index: number): number =>
    HEADER_HEIGHT + Math.floor((firstColumn + index) / daysInWeek) * ROW_HEIGHT;
  const height = getCellY(days.length - 1) + ROW_HEIGHT;

  const selectAtTouch = ({nativeEvent}: GestureResponderEvent): void => {
    const row = Math.floor(
      (nativeEvent.locationY - HEADER_HEIGHT) / ROW_HEIGHT,
    );
    const column = Math.floor(nativeEvent.locationX / columnWidth);
    const index = row * daysInWeek + column - firstColumn;
    if (days[index]) {
      onSelect(index);
    }
  };

  const renderWeekday = (
    {date}: ActivityDay,
    index: number,
  ): React.JSX.Element => (
    <SvgText
      key={date}
      {...TEXT_PROPS}
      x={getCellX(index) + columnWidth / 2}
      y={HEADER_HEIGHT / 2}
      fill={colors.textMuted}>
      {formatCalendarDate(date, DATE_PATTERNS.weekday)}
    </SvgText>
  );

  const renderCell = (
    {date, totals}: ActivityDay,
    index: number,
  ): React.JSX.Element => (
    <Fragment key={date}>
      <Rect
        x={getCellX(index) + CELL_INSET}
        y={getCellY(index) + CELL_INSET}
        width={columnWidth - 2 * CELL_INSET}
        height={ROW_HEIGHT - 2 * CELL_INSET}
        rx={radii.track}
        fill={getStepShade(totals?.steps, goal)}
        stroke={colors.text}
        strokeWidth={index === selectedIndex ? 3 : 0}
      />
      <SvgText
        {...TEXT_PROPS}
        x={getCellX(index) + columnWidth / 2}
        y={getCellY(index) + ROW_HEIGHT / 2}
        fill={totals && totals.steps >= goal ? colors.onPrimary : colors.text}>
        {formatCalendarDate(date, DATE_PATTERNS.day)}
      </SvgText>
    </Fragment>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('activity.chart.gridLabel')}
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectAtTouch}
      onLayout={onLayout}
      style={{height}}>
      {width > 0 && (
        <View style={styles.grid}>
          <Svg width={width} height={height}>
            {days.slice(0, daysInWeek).map(renderWeekday)}
            {days.map(renderCell)}
          </Svg>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // A touch's location is relative to the touched view, which must not be a cell.
  grid: {pointerEvents: 'none'},
});

export default MonthGrid;
