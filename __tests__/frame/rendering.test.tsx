import {MINUTE_MS} from '@chalkspot/core/time';
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {act, render, renderHook} from '@testing-library/react-native';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import QueryListRow from '../../src/components/query/QueryListRow';
import {useDeferredItems} from '../../src/components/useDeferredItems';
import {RuntimeProvider} from '../../src/contexts/RuntimeContext';
import {useServerNow} from '../../src/contexts/useServerNow';
import {Stack} from '../../src/navigation/stack';
import {createRuntime} from '../../src/tasks/runtime';
import {advanceTime} from '../support/app';

test.each([
  ['Spin', 1],
  ['Yoga', 2],
])('a Spin row updated to %s renders %d time(s)', (title, expectedCount) => {
  const Row = jest.fn(() => null);
  const {rerender} = render(
    <QueryListRow>
      <Row title="Spin" />
    </QueryListRow>,
  );

  rerender(
    <QueryListRow>
      <Row title={title} />
    </QueryListRow>,
  );

  expect(Row).toHaveBeenCalledTimes(expectedCount);
});

test('a long screen shows its first cards, then all of them', () => {
  const renderedItems = [];

  renderHook(() => renderedItems.push(useDeferredItems(['a', 'b', 'c'], 2)));

  expect(renderedItems).toEqual([
    ['a', 'b'],
    ['a', 'b', 'c'],
  ]);
});

describe('the clock of a covered screen', () => {
  const renderCoveredClock = async () => {
    const navigation = createNavigationContainerRef();
    const onRender = jest.fn(() => null);
    const Clock = () => onRender(useServerNow());
    render(
      <RuntimeProvider runtime={createRuntime(createFakeServices())}>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator>
            <Stack.Screen name="Home" component={Clock} />
            <Stack.Screen name="Inbox">{() => null}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </RuntimeProvider>,
    );
    await advanceTime();
    act(() => navigation.navigate('Inbox'));
    onRender.mockClear();
    await advanceTime(MINUTE_MS);
    return {navigation, onRender};
  };

  test('does not tick', async () => {
    const {onRender} = await renderCoveredClock();

    expect(onRender).not.toHaveBeenCalled();
  });

  test('catches up when the member returns', async () => {
    const {navigation, onRender} = await renderCoveredClock();

    act(() => navigation.goBack());

    expect(onRender).toHaveBeenLastCalledWith(new Date());
  });
});
