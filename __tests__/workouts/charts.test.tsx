import {fireEvent, render, screen} from '@testing-library/react-native';
import {Line, Rect} from 'react-native-svg';
import BarChart from '../../src/components/charts/BarChart';
import {listAxisTicks} from '../../src/components/charts/scales';

const renderBarChart = props => {
  render(
    <BarChart
      label="Steps"
      bars={[
        {value: 4000, color: 'green'},
        {value: 6000, color: 'blue'},
      ]}
      selectedIndex={0}
      selectedText=""
      {...props}
    />,
  );
  fireEvent(screen.getByLabelText('Steps'), 'layout', {
    nativeEvent: {layout: {width: 300}},
  });
};

test.each([
  [85, 116.7, [80, 90, 100, 110, 120]],
  [0, 3, [0, 1, 2, 3]],
  [0, 0, [0, 1]],
])('an axis from %d to %d has round ticks', (minValue, maxValue, expected) => {
  expect(listAxisTicks(minValue, maxValue)).toEqual(expected);
});

test('each bar takes its own colour', () => {
  renderBarChart();
  expect(screen.UNSAFE_getAllByType(Rect).map(({props}) => props.fill)).toEqual(
    ['green', 'blue'],
  );
});

test('a goal above every bar is drawn inside the chart', () => {
  renderBarChart({goal: 8000});

  const goalY = screen
    .UNSAFE_getAllByType(Line)
    .find(({props}) => props.strokeDasharray).props.y1;

  expect(goalY).toBeGreaterThan(0);
  expect(goalY).toBeLessThan(screen.UNSAFE_getAllByType(Rect)[1].props.y);
});
