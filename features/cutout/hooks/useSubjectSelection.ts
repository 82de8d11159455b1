import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import { useServices } from '@/context/services';
import type { Point } from '@/domain/geometry';
import { useAction } from '@/hooks/useAction';
import type { CutoutSession } from '../session/cutoutSession';

/** Where a photo's main subject usually is, as fractions of its size, most likely first. */
const MAIN_SUBJECT_POSITIONS: Point[] = [
  { x: 1 / 2, y: 1 / 2 },
  { x: 1 / 2, y: 2 / 3 },
  { x: 1 / 3, y: 1 / 2 },
  { x: 2 / 3, y: 1 / 2 },
  { x: 1 / 2, y: 1 / 3 },
];

export function useSubjectSelection(session: CutoutSession) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showToast, hideToast } = useOverlays();
  const [liftCount, setLiftCount] = useState(0);
  const [searchPoint, setSearchPoint] = useState<Point | null>(null);

  const [selectFirstSubject, isFinding] = useAction(async (points: Point[]) => {
    hideToast();
    haptics.playHaptic('impact');
    for (const point of points) {
      setSearchPoint(point);
      const outcome = await session.selectSubject(point);
      if (outcome === 'closed') return;
      if (outcome === 'selected') {
        setLiftCount((count) => count + 1);
        AccessibilityInfo.announceForAccessibility(t('cutout.hint.lifted.title'));
        return;
      }
    }
    haptics.playHaptic('warning');
    showToast(t('cutout.noSubject'));
  });

  const { width, height } = session.photoSize;
  return {
    /** The photo pixel at which a subject is being searched for, or null. */
    searchPoint: isFinding ? searchPoint : null,
    /** The number of successful selections. */
    liftCount,
    selectSubject: (point: Point) => selectFirstSubject([point]),
    selectMainSubject: () =>
      selectFirstSubject(
        MAIN_SUBJECT_POSITIONS.map(({ x, y }) => ({ x: x * width, y: y * height })),
      ),
  };
}

export type SubjectSelection = ReturnType<typeof useSubjectSelection>;
