import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
  ['selection', 'selection'],
] as const)('plays %s as %s, without overriding system settings', (effect, expectedType) => {
  haptics.playEffect(effect);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
