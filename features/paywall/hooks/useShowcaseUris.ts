import { useEffect, useState } from 'react';
import { useServices } from '@/context/services';
import { useStores } from '@/context/stores';
import type { Draft } from '@/domain/draft';
import { createId } from '@/domain/ids';
import type { StickerStyle } from '@/domain/records';
import { hasProStyling } from '@/domain/style';
import { waitForPaint } from '@/features/editor/utils/waitForPaint';
import { renderSticker } from '@/imaging/rendering/renderSticker';
import { loadTextFonts } from '@/services/fonts/loadTextFonts';
import { SHOWCASE_SLOTS } from '../config/showcase';
import { findSubjectPaths, loadSubject } from '../utils/loadSubject';

const CACHE_DIRECTORY = 'paywall';
/** Rendering blocks the JavaScript thread, so it starts after the screen's first frames. */
const RENDER_DELAY_MS = 150;

/** The front slot shows the user's own Pro edits, if the draft has any. */
function listStyles(draft: Draft | null): StickerStyle[] {
  const [frontStyle, ...otherStyles] = SHOWCASE_SLOTS.map(({ style }) => style);
  const hasProEdits = draft?.maskPath && hasProStyling(draft.style);
  return [hasProEdits ? draft.style : frontStyle, ...otherStyles];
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
        for (const style of listStyles(draft)) {
          const textFonts = await loadTextFonts(fonts, style);
          if (isCancelled) return;
          const path = `${CACHE_DIRECTORY}/${createId()}.png`;
          const { pngBytes } = renderSticker(subject, subject, style, textFonts);
          await cacheFiles.writeBytes(path, pngBytes);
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
