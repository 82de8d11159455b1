import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from './CrashBoundary';

test('Restart mounts the screens again after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const fault = { isActive: true };
  function FaultyScreen() {
    if (fault.isActive) throw new Error('Render failed.');
    return <Text>Recovered</Text>;
  }
  render(
    <CrashBoundary>
      <FaultyScreen />
    </CrashBoundary>,
  );
  fault.isActive = false;

  fireEvent.press(await screen.findByRole('button', { name: 'Restart' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
