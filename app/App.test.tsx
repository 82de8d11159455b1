import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '@/test/createTestServices';
import { App } from './App';

function createUnreadableServices() {
  const services = createTestServices();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(services.keyValueStorage, 'getAllKeys').mockRejectedValueOnce(new Error('EIO'));
  return services;
}

test('a failed load shows the retry screen and writes nothing', async () => {
  const services = createUnreadableServices();

  render(<App services={services} />);

  expect(await screen.findByText('Couldn’t open your stickers')).toBeOnTheScreen();
  expect(services.storage.values.size).toBe(0);
});

test('retrying a failed load opens the app', async () => {
  render(<App services={createUnreadableServices()} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  await waitFor(() => expect(screen.queryByText('Couldn’t open your stickers')).toBeNull());
});
