import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses an enabled button without waiting for its action, which may wait for an overlay. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => void fireEvent.press(button));
}
