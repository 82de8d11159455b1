import { renderHook, waitFor } from '@testing-library/react-native';
import { ServicesContext } from '@/context/services';
import { decodeImage } from '@/imaging/images';
import { loadTestApp } from '@/test/renderScreen';
import { SHOWCASE_SLOTS } from '../config/showcase';
import { useShowcaseUris } from './useShowcaseUris';

function renderShowcase(services) {
  return renderHook(useShowcaseUris, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
}

test('an image is rendered for each slot', async () => {
  const { services } = await loadTestApp();

  const { result } = renderShowcase(services);

  await waitFor(() => expect(result.current).toHaveLength(SHOWCASE_SLOTS.length), {
    timeout: 30_000,
  });
  for (const [index, uri] of result.current.entries()) {
    expect(decodeImage(await services.cacheFiles.readUri(uri)).width()).toBeGreaterThan(
      SHOWCASE_SLOTS[index].subjectSide,
    );
  }
});

test('the files of an earlier paywall are removed', async () => {
  const { services } = await loadTestApp();
  await services.cacheFiles.writeBytes('paywall/earlier.png', Uint8Array.of(1));

  const { result } = renderShowcase(services);

  await waitFor(() => expect(result.current).not.toEqual([]));
  expect(await services.cacheFiles.hasFile('paywall/earlier.png')).toBe(false);
});
