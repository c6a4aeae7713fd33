import { act, render, screen, userEvent } from '@testing-library/react-native';
import { NextButton } from './NextButton';

jest.useFakeTimers();

test.each([
  [150, 0],
  [300, 1],
])(
  'a tap %d ms after it appears calls onPress %d times',
  async (elapsedMilliseconds, expectedCount) => {
    const onPress = jest.fn();
    render(<NextButton onPress={onPress} />);
    act(() => jest.advanceTimersByTime(elapsedMilliseconds));

    await userEvent.press(screen.getByRole('button', { name: 'Next' }));

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  },
);
