import { useEffect, useState } from 'react';
import { useServices } from '@/context/services';
import type { Draft } from '@/domain/draft';
import { loadEditorSource, type EditorSource } from '../utils/editorSource';

/** Loads the draft's cutout, and loads it again after Cutout has replaced the mask. */
export function useEditorSource({ workingPath, maskPath }: Draft) {
  const { documentFiles } = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ key: string; source: EditorSource | null }>();
  const key = `${maskPath}:${attemptCount}`;

  useEffect(() => {
    let isCurrent = true;
    const loading = loadEditorSource(documentFiles, { workingPath, maskPath }).catch((error) => {
      console.warn(error);
      return null;
    });
    void loading.then((source) => isCurrent && setResult({ key, source }));
    return () => {
      isCurrent = false;
      void loading.then((source) => source?.dispose());
    };
  }, [documentFiles, workingPath, maskPath, key]);

  const isSettled = result?.key === key;
  return {
    source: isSettled ? result.source : null,
    hasFailed: isSettled && result.source === null,
    retryLoad: () => setAttemptCount(attemptCount + 1),
  };
}
