import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { Point } from '@/domain/geometry';

const STAGE_SIZE = { width: 400, height: 400 };

/** Jest has no layout, and Cutout shows its photo only after the stage has been measured. */
export async function layOutStage() {
  const stage = await screen.findByTestId('cutout-stage');
  fireEvent(stage, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...STAGE_SIZE } } });
}

/** `fireGestureHandler` sends no touch events, so this calls the gesture's callback itself. */
async function sendGestureEvent(testId: string, callbackName: string, event: object = {}) {
  const gesture = getByGestureTestId(testId) as unknown as {
    config: { enabled?: boolean };
    handlers: Record<string, (event: object) => void>;
  };
  if (gesture.config.enabled === false) return;
  await act(async () => gesture.handlers[callbackName](event));
}

function createTouchEvent(fingers: Point[]) {
  return {
    numberOfTouches: fingers.length,
    allTouches: fingers,
    changedTouches: fingers.slice(-1),
  };
}

export async function holdStage(...fingers: Point[]) {
  await sendGestureEvent('hold', 'onTouchesDown', createTouchEvent(fingers));
  await sendGestureEvent('hold', 'onStart');
}

export async function pinchStage(focus: Point, scaleChange: number) {
  await sendGestureEvent('pinch', 'onTouchesMove', createTouchEvent([focus, focus]));
  await sendGestureEvent('pinch', 'onChange', { scaleChange });
}

/** Each call lists every finger that is down. */
export const brushTouches = {
  pressFingers: (...fingers: Point[]) =>
    sendGestureEvent('brush', 'onTouchesDown', createTouchEvent(fingers)),
  moveFingers: (...fingers: Point[]) =>
    sendGestureEvent('brush', 'onTouchesMove', createTouchEvent(fingers)),
  releaseFingers: (state: State = State.END) => sendGestureEvent('brush', 'onFinalize', { state }),
};

export async function brushStage(start: Point, end = start) {
  await brushTouches.pressFingers(start);
  await brushTouches.moveFingers(end);
  await brushTouches.releaseFingers();
}
