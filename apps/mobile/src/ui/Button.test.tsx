import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

test.each([
  ['an enabled', {}, 1],
  ['a disabled', { isDisabled: true }, 0],
  ['a loading', { isLoading: true }, 0],
])('pressing %s button with %j calls onPress %i times', async (_, props, expectedCallCount) => {
  const onPress = jest.fn();
  render(<Button label="Deal" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Deal' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
