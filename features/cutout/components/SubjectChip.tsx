import { Image } from 'expo-image';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import type { CutoutSession } from '../session/cutoutSession';
import type { SubjectLayer } from '../session/layers';

interface SubjectChipProps {
  session: CutoutSession;
  subject: SubjectLayer;
  subjectNumber: number;
  onRemove(): void;
}

export function SubjectChip({ session, subject, subjectNumber, onRemove }: SubjectChipProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const thumbnailUri = useMemo(() => session.renderThumbnailUri(subject), [session, subject]);
  return (
    <Touchable
      aria-label={t('cutout.removeSubject', { number: subjectNumber })}
      onPress={onRemove}
      style={styles.chip}
    >
      <Image source={{ uri: thumbnailUri }} cachePolicy="none" alt="" style={styles.thumbnail} />
      <Icon name="x" size={16} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm + SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  thumbnail: { width: 34, height: 34 },
}));
