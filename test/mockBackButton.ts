import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Call before rendering. Returns a function that presses Android's back button. */
export function mockBackButton(): () => void {
  type Listener = Parameters<typeof BackHandler.addEventListener>[1];
  let listeners: Listener[] = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners = [listener, ...listeners];
    return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
  });
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  return () => act(() => void listeners.some((listener) => listener(event)));
}
