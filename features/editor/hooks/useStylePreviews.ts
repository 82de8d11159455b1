import { useEffect, useReducer } from 'react';
import type { StickerStyle } from '@/domain/records';
import type { StylePreviews } from '@/imaging/rendering/stylePreviews';
import { waitForPaint } from '@/imaging/scheduling';

/** Returns an image URI for each of `styles`, rendering one a frame so that taps stay responsive. */
export function useStylePreviews(
  previews: StylePreviews | undefined,
  styles: StickerStyle[],
): (string | undefined)[] {
  const [, notifyRendered] = useReducer((count: number) => count + 1, 0);
  const uris = styles.map((style) => previews?.getPreviewUri(style));
  const nextStyle = styles[uris.indexOf(undefined)];

  useEffect(() => {
    if (!previews || !nextStyle) return;
    let isCurrent = true;
    waitForPaint()
      .then(() => {
        if (!isCurrent) return;
        previews.renderPreview(nextStyle);
        notifyRendered();
      })
      .catch(console.warn);
    return () => {
      isCurrent = false;
    };
  }, [previews, nextStyle]);

  return uris;
}
