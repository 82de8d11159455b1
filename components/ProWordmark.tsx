import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import { Text } from './Text';

export function ProWordmark({ style }: Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={[styles.wordmark, style]}>
      <Text variant="heading" isInBar>
        {t('common.appName')}
      </Text>
      <View style={styles.badge}>
        <Text variant="label" color="onPro" isInBar>
          {t('common.pro')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.pro,
    transform: [{ rotate: '-6deg' }],
  },
}));
