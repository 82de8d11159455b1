import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import '@/i18n';
import { mockBackButton } from '@/test/mockBackButton';
import { pressButton } from '@/test/pressButton';
import { OverlayProvider, useOverlays } from './OverlayProvider';

const CONFIRMATION = { title: 'Delete it?', message: 'It is gone for good.', confirmLabel: 'Yes' };

function openOverlay(open) {
  const wrapper = ({ children }) => (
    <GestureHandlerRootView>
      <OverlayProvider>{children}</OverlayProvider>
    </GestureHandlerRootView>
  );
  const { result } = renderHook(useOverlays, { wrapper });
  let answer;
  act(() => void (answer = open(result.current)));
  return answer;
}

function openNameForm(onSubmit) {
  return openOverlay(({ promptName }) =>
    promptName({ title: 'Rename', maxLength: 5, submitLabel: 'Save', onSubmit }),
  );
}

async function submitName(name) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
}

test('a confirmation resolves to true when its button is pressed', async () => {
  const answer = openOverlay(({ confirmAction }) => confirmAction(CONFIRMATION));

  fireEvent.press(screen.getByRole('button', { name: 'Yes' }));

  expect(await answer).toBe(true);
});

test("Android's back button dismisses a confirmation", async () => {
  const pressBack = mockBackButton();
  const answer = openOverlay(({ confirmAction }) => confirmAction(CONFIRMATION));

  pressBack();

  expect(await answer).toBe(false);
});

test('a sheet of options resolves to the chosen ID', async () => {
  const answer = openOverlay(({ chooseOption }) =>
    chooseOption('Pick', [{ id: 'b', label: 'Bee' }]),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Bee' }));

  expect(await answer).toBe('b');
});

test('a name form submits the trimmed name', async () => {
  const onSubmit = jest.fn(async () => undefined);
  openNameForm(onSubmit);

  await submitName(' Trip ');

  expect(onSubmit).toHaveBeenCalledWith('Trip');
});

test('a name form shows an inline error for a blank name', async () => {
  openNameForm(jest.fn());

  await submitName('  ');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

test('a name form keeps the typed name and explains a full disk', async () => {
  openNameForm(() => Promise.reject(new Error('write failed: ENOSPC')));

  await submitName('Trip');

  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Trip')).toBeOnTheScreen();
});
