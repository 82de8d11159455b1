import * as Haptics from 'expo-haptics';
import { createDeviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));

test('an impact plays the medium impact feedback', () => {
  createDeviceHaptics().playHaptic('impact');

  expect(Haptics.impactAsync).toHaveBeenCalledWith(Haptics.ImpactFeedbackStyle.Medium);
});
