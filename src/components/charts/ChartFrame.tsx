import {Fragment, type ReactNode} from 'react';
import {type GestureResponderEvent, StyleSheet, View} from 'react-native';
import Svg, {Line, Text as SvgText} from 'react-native-svg';
import {colors, fonts} from '../../theme';
import {useLayoutWidth} from '../useLayoutWidth';
import {
  createScale,
  findNearestIndex,
  listAxisTicks,
  type Scale,
} from './scales';

const MARGIN = {top: 10, bottom: 24, left: 32};
const LABEL_PROPS = {
  fill: colors.textMuted,
  fontFamily: fonts.regular,
  fontSize: 12,
};
const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** The props of a chart in which one item is selected by touch or by a screen reader. */
export interface ChartSelectionProps {
  /** The chart's name for screen readers. */
  label: string;
  selectedIndex: number;
  /** What a screen reader says for the selected item. */
  selectedText: string;
  onSelect(index: number): void;
}

export interface AxisLabel {
  x: number;
  text: string;
}

interface Props extends ChartSelectionProps {
  height: number;
  /** The position of each item, ascending. */
  xValues: readonly number[];
  /** The values that the vertical axis must span. */
  yValues: readonly number[];
  xLabels: readonly AxisLabel[];
  /** The distance from each side of the plot to the nearest item. */
  xInset: number;
  children(scaleX: Scale, scaleY: Scale): ReactNode;
}

const formatTick = (value: number): string =>
  value >= 1000 ? `${value / 1000}k` : String(value);

/** The axes, grid and touch handling of a chart. `children` draws the marks. */
const ChartFrame = ({
  label,
  selectedIndex,
  selectedText,
  onSelect,
  height,
  xValues,
  yValues,
  xLabels,
  xInset,
  children,
}: Props): React.JSX.Element => {
  const {width, onLayout} = useLayoutWidth();
  const ticks = listAxisTicks(Math.min(...yValues), Math.max(...yValues));
  const scaleX = createScale(
    [Math.min(...xValues), Math.max(...xValues)],
    [MARGIN.left + xInset, width - xInset],
  );
  const scaleY = createScale(
    [Math.min(...ticks), Math.max(...ticks)],
    [height - MARGIN.bottom, MARGIN.top],
  );

  const selectAtTouch = ({nativeEvent}: GestureResponderEvent): void => {
    onSelect(findNearestIndex(xValues.map(scaleX), nativeEvent.locationX));
  };
  const moveSelection = (offset: number): void =>
    onSelect(Math.min(Math.max(selectedIndex + offset, 0), xValues.length - 1));

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={xValues.length - 1}
      aria-valuenow={selectedIndex}
      aria-valuetext={selectedText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        moveSelection(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectAtTouch}
      onResponderMove={selectAtTouch}
      onLayout={onLayout}
      style={{height}}>
      {width > 0 && (
        <View aria-hidden style={styles.plot}>
          <Svg width={width} height={height}>
            {ticks.map(tick => (
              <Fragment key={tick}>
                <Line
                  x1={MARGIN.left}
                  x2={width}
                  y1={scaleY(tick)}
                  y2={scaleY(tick)}
                  stroke={colors.divider}
                />
                <SvgText {...LABEL_PROPS} x={0} y={scaleY(tick) + 4}>
                  {formatTick(tick)}
                </SvgText>
              </Fragment>
            ))}
            {xLabels.map(({x, text}) => (
              <SvgText
                key={x}
                {...LABEL_PROPS}
                x={scaleX(x)}
                y={height - 4}
                textAnchor="middle">
                {text}
              </SvgText>
            ))}
            {children(scaleX, scaleY)}
          </Svg>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, which must be the frame and not a mark.
  plot: {pointerEvents: 'none'},
});

export default ChartFrame;
