import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/context/services';
import type { Draft } from '@/domain/draft';
import { runAfterDraw } from '@/imaging/scheduling';
import type { CutoutSession } from '../session/cutoutSession';
import { openCutoutSession } from '../session/openCutoutSession';

type SessionResult =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; session: CutoutSession };

/** Opens the session of `draft` on mount, and disposes it on unmount. */
export function useCutoutSession(draft: Draft): [result: SessionResult, retryOpening: () => void] {
  const services = useServices();
  const [result, setResult] = useState<SessionResult>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);
  const openSession = useEffectEvent(() => openCutoutSession(services, draft));

  useEffect(() => {
    const opening = openSession().then(
      (session): SessionResult => ({ status: 'ready', session }),
      (error): SessionResult => {
        console.warn(error);
        return { status: 'failed' };
      },
    );
    let isCurrent = true;
    void opening.then((opened) => isCurrent && setResult(opened));
    return () => {
      isCurrent = false;
      void opening.then((opened) => {
        if (opened.status === 'ready') runAfterDraw(opened.session.dispose);
      });
    };
  }, [attemptCount]);

  function retryOpening() {
    setResult({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  return [result, retryOpening];
}
