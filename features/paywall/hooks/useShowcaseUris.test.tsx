import { renderHook, waitFor } from '@testing-library/react-native';
import { ServicesContext } from '@/context/services';
import { decodeImage } from '@/imaging/images';
import { loadTestApp } from '@/test/renderScreen';
import { SHOWCASE_SLOTS } from '../config/showcase';
import { useShowcaseUris } from './useShowcaseUris';

test('renders an image for each slot, and keeps no file of an earlier paywall', async () => {
  const { services } = await loadTestApp();
  await services.cacheFiles.writeBytes('paywall/earlier.png', Uint8Array.of(1));

  const { result } = renderHook(useShowcaseUris, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await waitFor(() => expect(result.current).toHaveLength(SHOWCASE_SLOTS.length), {
    timeout: 30_000,
  });

  for (const [index, uri] of result.current.entries()) {
    expect(decodeImage(await services.cacheFiles.readUri(uri)).width()).toBeGreaterThan(
      SHOWCASE_SLOTS[index].subjectSide,
    );
  }
  expect(await services.cacheFiles.hasFile('paywall/earlier.png')).toBe(false);
});
