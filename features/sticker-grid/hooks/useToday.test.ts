import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useToday } from './useToday';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 23, 59) }));
afterEach(() => jest.useRealTimers());

test('advances at midnight', () => {
  const { result } = renderHook(useToday);
  act(() => jest.advanceTimersByTime(60_000));
  expect(result.current).toBe(new Date(2027, 0, 9).getTime());
});

test('advances when the app returns from the background on a later day', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const { result } = renderHook(useToday);
  jest.setSystemTime(new Date(2027, 0, 12, 8));
  act(() => addEventListener.mock.lastCall?.[1]('active'));
  expect(result.current).toBe(new Date(2027, 0, 12).getTime());
});
