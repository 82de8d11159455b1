import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants';
import { useTheme } from '@/context/theme';
import type { Draft } from '@/domain/draft';
import { useDraftExitGuard } from '@/hooks/useDraftExitGuard';

interface PhotoStatusProps {
  draft: Draft;
  status: 'loading' | 'failed';
  onRetry(): void;
}

/** The screen while there is no photo to show. */
export function PhotoStatus({ draft, status, onRetry }: PhotoStatusProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useDraftExitGuard({
    isFirstScreen: draft.stickerId === null,
    // After a failed load, the draft may have strokes that could not be read.
    hasChanges: status === 'failed' || draft.maskPath !== null,
  });

  return (
    <>
      <ScreenHeader backKind="close" />
      {status === 'loading' ? (
        <View style={styles.loading}>
          <ActivityIndicator size="large" color={colors.primary} />
          <Text color="textSecondary" align="center">
            {t('cutout.loading')}
          </Text>
        </View>
      ) : (
        <EmptyState
          icon="image"
          title={t('cutout.unreadable.title')}
          message={t('cutout.unreadable.message')}
        >
          <Button label={t('common.tryAgain')} onPress={onRetry} />
        </EmptyState>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
