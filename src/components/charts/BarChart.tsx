import {Line, Rect} from 'react-native-svg';
import {colors} from '../../theme';
import ChartFrame, {type ChartSelectionProps} from './ChartFrame';

const MAX_BAR_WIDTH = 28;
const MIN_BAR_HEIGHT = 2;
const BAR_FILL_RATIO = 0.68;

export interface Bar {
  value: number;
  /** The text under the bar. Omit it on some bars when all would not fit. */
  label?: string;
  color?: string;
}

interface Props extends ChartSelectionProps {
  bars: readonly Bar[];
  /** Draws a dashed line at this value. */
  goal?: number;
  height?: number;
}

const BarChart = ({
  bars,
  goal,
  height = 140,
  ...selectionProps
}: Props): React.JSX.Element => (
  <ChartFrame
    {...selectionProps}
    height={height}
    xInset={20}
    xValues={bars.map((_bar, index) => index)}
    yValues={[0, goal ?? 0, ...bars.map(bar => bar.value)]}
    xLabels={bars.flatMap(({label}, index) =>
      label ? {x: index, text: label} : [],
    )}>
    {(scaleX, scaleY) => {
      const slotWidth = bars.length > 1 ? scaleX(1) - scaleX(0) : Infinity;
      const barWidth = Math.min(slotWidth * BAR_FILL_RATIO, MAX_BAR_WIDTH);
      return (
        <>
          {bars.map(({value, color = colors.chartShades[1]}, index) => {
            const barHeight = Math.max(
              scaleY(0) - scaleY(value),
              MIN_BAR_HEIGHT,
            );
            return (
              <Rect
                key={index}
                x={scaleX(index) - barWidth / 2}
                y={scaleY(0) - barHeight}
                width={barWidth}
                height={barHeight}
                rx={3}
                fill={color}
                stroke={colors.primary}
                strokeWidth={index === selectionProps.selectedIndex ? 2 : 0}
              />
            );
          })}
          {goal !== undefined && (
            <Line
              x1={scaleX(0) - barWidth / 2}
              x2={scaleX(bars.length - 1) + barWidth / 2}
              y1={scaleY(goal)}
              y2={scaleY(goal)}
              stroke={colors.text}
              strokeWidth={1.5}
              strokeDasharray="5 4"
            />
          )}
        </>
      );
    }}
  </ChartFrame>
);

export default BarChart;
