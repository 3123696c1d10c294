import { fireEvent, render, screen } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';
import { DOUBLE_TAP_INTERVAL_MS, Scrim } from '../../src/shared/ui/Scrim';

function pressScrimAfter(delayMs) {
  const onPress = jest.fn();
  render(<Scrim opacity={makeMutable(1)} onPress={onPress} />);
  jest.advanceTimersByTime(delayMs);
  fireEvent.press(screen.UNSAFE_getByProps({ accessible: false }));
  return onPress;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('ignores the second tap of the double tap that opened it', () => {
  expect(pressScrimAfter(DOUBLE_TAP_INTERVAL_MS - 1)).not.toHaveBeenCalled();
});

test('reports a later tap', () => {
  expect(pressScrimAfter(DOUBLE_TAP_INTERVAL_MS)).toHaveBeenCalled();
});
