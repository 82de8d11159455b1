import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ToolButton } from '@/components/ToolButton';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import { TOOLS, type ToolId } from '../config/tools';

interface ToolRowProps {
  toolId: ToolId;
  isPreviewing: boolean;
  canReset: boolean;
  onToolChange(toolId: ToolId): void;
  onPreviewChange(isPreviewing: boolean): void;
  onReset(): void;
}

export function ToolRow({
  toolId,
  isPreviewing,
  canReset,
  onToolChange,
  onPreviewChange,
  onReset,
}: ToolRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {TOOLS.map(({ id, icon }) => (
        <ToolButton
          key={id}
          icon={icon}
          label={t(`cutout.tool.${id}`)}
          isActive={id === toolId}
          onPress={() => onToolChange(id)}
          style={styles.tool}
        />
      ))}
      <View style={styles.divider} />
      <ToolButton
        icon="eye"
        label={t('cutout.preview')}
        isActive={isPreviewing}
        onPress={() => onPreviewChange(!isPreviewing)}
        style={styles.tool}
      />
      <ToolButton
        icon="rotate-ccw"
        label={t('cutout.reset')}
        accessibilityHint={t('cutout.resetHint')}
        disabled={!canReset}
        onPress={onReset}
        style={styles.tool}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    paddingTop: SPACING.sm + SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  tool: { flexGrow: 1, flexShrink: 1 },
  divider: {
    width: StyleSheet.hairlineWidth,
    height: MIN_TOUCH_SIZE,
    marginHorizontal: SPACING.xs,
    backgroundColor: colors.border,
  },
}));
