import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { useServices } from '@/context/services';
import { useStores } from '@/context/stores';
import type { Draft } from '@/domain/draft';
import { limitSize } from '@/domain/geometry';
import { createId } from '@/domain/ids';
import { hasProStyling } from '@/domain/style';
import { getImageSize, resizeImage } from '@/imaging/images';
import { renderSticker } from '@/imaging/rendering/renderSticker';
import { runWithResources } from '@/imaging/rendering/resources';
import type { TextFonts } from '@/imaging/rendering/text';
import { waitForPaint } from '@/imaging/scheduling';
import { loadTextFonts } from '@/services/fonts/loadTextFonts';
import { SHOWCASE_SLOTS, type ShowcaseSlot } from '../config/showcase';
import { findSubjectPaths, loadSubject } from '../utils/loadSubject';

const CACHE_DIRECTORY = 'paywall';
/** Rendering blocks the JavaScript thread, so it starts after the screen's first frames. */
const RENDER_DELAY_MS = 150;

/** The front slot shows the user's own Pro edits, if the draft has any. */
function listSlots(draft: Draft | null): ShowcaseSlot[] {
  if (!draft?.maskPath || !hasProStyling(draft.style)) return SHOWCASE_SLOTS;
  const [frontSlot, ...otherSlots] = SHOWCASE_SLOTS;
  return [{ ...frontSlot, style: draft.style }, ...otherSlots];
}

function renderSlot(subject: SkImage, slot: ShowcaseSlot, fonts: TextFonts | null): Uint8Array {
  return runWithResources((track) => {
    const image = track(resizeImage(subject, limitSize(getImageSize(subject), slot.subjectSide)));
    return renderSticker(image, image, slot.style, fonts).pngBytes;
  });
}

/** Renders the user's sticker in the style of each slot, and returns the URIs that are ready. */
export function useShowcaseUris(): string[] {
  const { documentFiles, cacheFiles, fonts } = useServices();
  const stores = useStores();
  const [uris, setUris] = useState<string[]>([]);

  useEffect(() => {
    let isCancelled = false;

    async function renderShowcase() {
      await cacheFiles.removeDirectory(CACHE_DIRECTORY);
      const { draft } = stores.draft.getState();
      const paths = findSubjectPaths(draft, stores.library.getState().library);
      const subject = await loadSubject(documentFiles, paths);
      try {
        for (const slot of listSlots(draft)) {
          const textFonts = await loadTextFonts(fonts, slot.style);
          if (isCancelled) return;
          const path = `${CACHE_DIRECTORY}/${createId()}.png`;
          await cacheFiles.writeBytes(path, renderSlot(subject, slot, textFonts));
          setUris((readyUris) => [...readyUris, cacheFiles.getUri(path)]);
          // Lets touches through between the images.
          await waitForPaint();
        }
      } finally {
        subject.dispose();
      }
    }

    const timer = setTimeout(() => renderShowcase().catch(console.warn), RENDER_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [cacheFiles, documentFiles, fonts, stores]);

  return uris;
}
