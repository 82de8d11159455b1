import { act, fireEvent, screen } from '@testing-library/react-native';

/** Does not wait for the element's action, which may wait for an overlay. */
export async function pressElement(element: Parameters<typeof fireEvent.press>[0]) {
  await act(async () => void fireEvent.press(element));
}

/** Waits until the control is enabled, and presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  await pressElement(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}
