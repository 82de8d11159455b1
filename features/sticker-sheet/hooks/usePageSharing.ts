import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import { useServices } from '@/context/services';
import { useAction } from '@/hooks/useAction';
import { createFileName } from '@/services/sharing/fileName';
import { renderSheetPage } from '../utils/renderSheetPage';
import type { SheetPage } from '../utils/sheetLayout';

/** Renders one page and opens the share sheet with it. Unmounting cancels the rendering. */
export function usePageSharing() {
  const { t } = useTranslation();
  const { documentFiles, sharing } = useServices();
  const { showToast } = useOverlays();
  // Null while no page is being rendered.
  const [drawnCount, setDrawnCount] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const [sharePage, isSharing] = useAction(async (page: SheetPage, title: string) => {
    controllerRef.current = new AbortController();
    const options = { signal: controllerRef.current.signal, onProgress: setDrawnCount };
    setDrawnCount(0);
    const result = await renderSheetPage(documentFiles, page, options).finally(() =>
      setDrawnCount(null),
    );
    if (!result) return;
    const { pngBytes, missingCount } = result;
    if (missingCount > 0)
      showToast(t('collections.sheet.missing', { count: missingCount }), 'error');
    if (missingCount === page.tiles.length) return;
    await sharing.sharePng({ fileName: createFileName(title), bytes: pngBytes });
  });

  return { sharePage, isSharing, drawnCount, cancelSharing: () => controllerRef.current?.abort() };
}
