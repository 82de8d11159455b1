import { act, screen } from '@testing-library/react-native';
import { OverlayLayer } from '@/components/OverlayLayer';
import { getDraftDirectory, type Draft } from '@/domain/draft';
import type { RecordChanges, StickerStyle } from '@/domain/records';
import { DEFAULT_STYLE } from '@/domain/style';
import { encodePng } from '@/imaging/images';
import { createEditDraft } from '@/services/photos/draftFiles';
import { getStores } from '@/stores/appStores';
import type { TestServices } from './createTestServices';
import { drawRectImage, importTestPhoto } from './cutoutFixtures';
import { pressButton } from './pressButton';
import { loadTestApp, renderScreen } from './renderScreen';
import { loadAppWithSticker } from './savedSticker';

const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 50;

/** The size of the plain sticker of `openNewStickerEditor`. */
export const PLAIN_SIZE = { width: 132, height: 82 };

/** Starts `draft` from the shelf, and waits until the Editor can save. */
async function openEditor(services: TestServices, draft: Draft) {
  const stores = getStores(services);
  const { getRouteName, navigationRef } = await renderScreen(services, 'Shelf');
  await act(() => stores.draft.startDraft(draft));
  await act(async () => navigationRef.navigate('Editor'));
  await screen.findByRole('button', { name: 'Save sticker', disabled: false });
  return {
    services,
    stores,
    navigationRef,
    getDraft: () => stores.draft.getState().draft,
    listStickers: () => [...stores.library.getState().library.stickers.values()],
    /** Advances the fake timers, because closing overlays outlast the change of route. */
    async waitForRoute(name: string) {
      const isSettled = () =>
        getRouteName() === name && screen.UNSAFE_queryAllByType(OverlayLayer).length === 0;
      for (let count = 0; count < MAX_POLL_COUNT && !isSettled(); count++) {
        await act(() => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS));
      }
      expect(getRouteName()).toBe(name);
    },
  };
}

export async function openNewStickerEditor(
  style: Partial<StickerStyle> = {},
  records: RecordChanges = {},
) {
  const { services } = await loadTestApp(records);
  const draft = await importTestPhoto(services);
  const maskPath = `${getDraftDirectory(draft.id)}/mask.png`;
  const mask = drawRectImage({ x: 50, y: 25, width: 100, height: 50 });
  await services.documentFiles.writeBytes(maskPath, encodePng(mask));
  return openEditor(services, {
    ...draft,
    maskPath,
    step: 'editor',
    style: { ...DEFAULT_STYLE, ...style },
  });
}

export async function openSavedStickerEditor(style: Partial<StickerStyle> | null = null) {
  const { services, sticker, sourcePhoto } = await loadAppWithSticker({
    style: style && { ...DEFAULT_STYLE, ...style },
  });
  const draft = await createEditDraft(services, sticker, sourcePhoto);
  return { ...(await openEditor(services, draft)), sticker };
}

export async function saveToCurrentCamera() {
  await pressButton('Save sticker');
  await pressButton('Save');
}
