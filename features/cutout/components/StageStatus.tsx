import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { RADIUS, SHADOWS, SPACING } from '@/constants';
import { createThemedStyles, useTheme } from '@/context/theme';
import type { ToolId } from '../config/tools';
import type { CutoutSession, CutoutState } from '../session/cutoutSession';
import { listStrokes, listSubjects } from '../session/layers';

interface StageStatusProps {
  session: CutoutSession;
  toolId: ToolId;
  isFinding: boolean;
  isPreviewing: boolean;
}

function getStatusName(
  { history: { present }, maskBounds, pendingStrokes }: CutoutState,
  { toolId, isFinding, isPreviewing }: StageStatusProps,
) {
  if (isFinding) return 'finding';
  if (pendingStrokes.some(({ isSnapped }) => isSnapped)) return 'snapping';
  if (maskBounds || pendingStrokes.length > 0) return null;
  const hadCoverage =
    listSubjects(present).length > 0 || listStrokes(present).some(({ mode }) => mode === 'keep');
  if (hadCoverage) return 'erased';
  if (toolId === 'keep') return 'paint';
  return toolId === 'erase' || isPreviewing ? 'empty' : null;
}

/** Says what the app is working on, or why there is no cutout to continue with. */
export function StageStatus(props: StageStatusProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const statusName = useStore(props.session.store, (state) => getStatusName(state, props));
  const message = statusName && t(`cutout.status.${statusName}`);

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View style={styles.container}>
      <View style={styles.pill}>
        {statusName === 'finding' || statusName === 'snapping' ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon name="info" size={18} color="primary" />
        )}
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    top: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + SPACING.xs,
    borderRadius: RADIUS.xl,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.raised,
  },
  message: { flexShrink: 1 },
}));
