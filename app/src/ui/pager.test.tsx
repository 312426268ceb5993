import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

import { Pager } from './pager';

jest.unmock('react-native-reanimated');
jest.unmock('react-native-reanimated-carousel');
jest.useFakeTimers();

test('the pager opens on the page asked for, and turns when the index changes', async () => {
  const onIndexChange = jest.fn();
  const at = (index: number) => (
    <Pager
      items={['Braids', 'Locs', 'Twists']}
      renderItem={(name) => <Text>{name}</Text>}
      width={300}
      height={375}
      index={index}
      onIndexChange={onIndexChange}
    />
  );
  render(at(1));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText('Locs')).toBeOnTheScreen();
  expect(screen.queryByText('Twists')).toBeNull();

  screen.rerender(at(2));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText('Twists')).toBeOnTheScreen();
  expect(onIndexChange).toHaveBeenLastCalledWith(2);
});
