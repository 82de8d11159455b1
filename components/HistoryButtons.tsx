import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SHADOWS } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import { IconButton } from './IconButton';

interface HistoryButtonsProps {
  canUndo: boolean;
  canRedo: boolean;
  onUndo(): void;
  onRedo(): void;
}

export function HistoryButtons({ canUndo, canRedo, onUndo, onRedo }: HistoryButtonsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <IconButton
        icon="corner-up-left"
        label={t('common.undo')}
        variant="plain"
        disabled={!canUndo}
        onPress={onUndo}
      />
      <IconButton
        icon="corner-up-right"
        label={t('common.redo')}
        variant="plain"
        disabled={!canRedo}
        onPress={onRedo}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
}));
