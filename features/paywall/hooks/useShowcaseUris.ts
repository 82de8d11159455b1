import { useEffect, useState } from 'react';
import { useServices } from '@/context/services';
import { useStores } from '@/context/stores';
import { createId } from '@/domain/ids';
import { renderSticker } from '@/imaging/rendering/renderSticker';
import { SHOWCASE_SLOTS } from '../config/showcase';
import { findSubjectPaths, loadSubject } from '../utils/loadSubject';

const CACHE_DIRECTORY = 'paywall';
/** Rendering blocks the JavaScript thread, so it starts after the screen's first frames. */
const RENDER_DELAY_MS = 150;

/** Renders the user's sticker in the style of each slot, and returns the URIs that are ready. */
export function useShowcaseUris(): string[] {
  const { documentFiles, cacheFiles } = useServices();
  const { draft, library } = useStores();
  const [uris, setUris] = useState<string[]>([]);

  useEffect(() => {
    let isCancelled = false;

    async function renderShowcase() {
      await cacheFiles.removeDirectory(CACHE_DIRECTORY);
      const paths = findSubjectPaths(draft.getState().draft, library.getState().library);
      const subject = await loadSubject(documentFiles, paths);
      try {
        for (const { style } of SHOWCASE_SLOTS) {
          if (isCancelled) return;
          const path = `${CACHE_DIRECTORY}/${createId()}.png`;
          await cacheFiles.writeBytes(path, renderSticker(subject, subject, style).pngBytes);
          setUris((readyUris) => [...readyUris, cacheFiles.getUri(path)]);
          // Lets touches through between the images.
          await new Promise(requestAnimationFrame);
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
  }, [cacheFiles, documentFiles, draft, library]);

  return uris;
}
