import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Polyline} from 'react-native-svg';
import {colors, spacing} from '../../theme';
import Text from '../Text';
import ChartFrame, {
  type AxisLabel,
  type ChartSelectionProps,
} from './ChartFrame';

/** With more points than this, their dots would merge. */
const MAX_DOT_COUNT = 30;

export interface LineSeries {
  name: string;
  color: string;
  isDashed?: boolean;
  /** One for each of `xValues`. The line skips an undefined value. */
  values: readonly (number | undefined)[];
}

interface Props extends ChartSelectionProps {
  xValues: readonly number[];
  xLabels: readonly AxisLabel[];
  series: readonly LineSeries[];
}

interface PlotPoint {
  x: number;
  y: number;
  isSelected?: boolean;
}

interface MarkProps {
  line: LineSeries;
  points: PlotPoint[];
}

const LEGEND_POINTS = [
  {x: 0, y: 2},
  {x: 16, y: 2},
];

const SeriesLine = ({line, points}: MarkProps): React.JSX.Element => (
  <Polyline
    points={points.map(({x, y}) => `${x},${y}`).join(' ')}
    fill="none"
    stroke={line.color}
    strokeWidth={2.5}
    strokeLinejoin="round"
    strokeDasharray={line.isDashed ? '6 4' : undefined}
  />
);

const SeriesMarks = ({line, points}: MarkProps): React.JSX.Element => {
  const selectedPoint = points.find(point => point.isSelected);
  return (
    <>
      <SeriesLine line={line} points={points} />
      {points.length <= MAX_DOT_COUNT &&
        points.map(({x, y}) => (
          <Circle key={x} cx={x} cy={y} r={3} fill={line.color} />
        ))}
      {selectedPoint && (
        <Circle
          cx={selectedPoint.x}
          cy={selectedPoint.y}
          r={6}
          fill={colors.gold}
          stroke={line.color}
          strokeWidth={2}
        />
      )}
    </>
  );
};

const LineChart = ({series, ...frameProps}: Props): React.JSX.Element => (
  <>
    <ChartFrame
      {...frameProps}
      height={210}
      xInset={24}
      yValues={series
        .flatMap(line => line.values)
        .filter(value => value !== undefined)}>
      {(scaleX, scaleY) =>
        series.map(line => (
          <SeriesMarks
            key={line.name}
            line={line}
            points={frameProps.xValues.flatMap((x, index) => {
              const value = line.values[index];
              return value === undefined
                ? []
                : {
                    x: scaleX(x),
                    y: scaleY(value),
                    isSelected: index === frameProps.selectedIndex,
                  };
            })}
          />
        ))
      }
    </ChartFrame>
    <View style={styles.legend}>
      {series.map(line => (
        <View key={line.name} style={styles.legendItem}>
          <Svg width={16} height={4}>
            <SeriesLine line={line} points={LEGEND_POINTS} />
          </Svg>
          <Text variant="caption">{line.name}</Text>
        </View>
      ))}
    </View>
  </>
);

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});

export default LineChart;
