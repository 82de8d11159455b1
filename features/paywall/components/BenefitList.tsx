import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/constants';
import { createThemedStyles } from '@/context/theme';

const BENEFITS = [
  { id: 'unlimited', icon: 'camera' },
  { id: 'editor', icon: 'star' },
  { id: 'filters', icon: 'aperture' },
  { id: 'sync', icon: 'cloud' },
] as const satisfies { id: string; icon: IconName }[];

/** `isCompact` uses two columns of smaller text, which fit on a short screen. */
export function BenefitList({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="list" style={isCompact ? styles.grid : styles.list}>
      {BENEFITS.map(({ id, icon }) => (
        <View key={id} role="listitem" style={[styles.benefit, isCompact && styles.cell]}>
          <View style={[styles.iconCircle, isCompact && styles.smallIconCircle]}>
            <Icon name={icon} size={isCompact ? 12 : 15} color="onPro" />
          </View>
          <Text variant={isCompact ? 'caption' : 'body'} style={styles.label}>
            {t(`paywall.benefit.${id}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { alignSelf: 'center', maxWidth: '100%', gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  cell: { flexGrow: 1, flexBasis: '40%', gap: 6 },
  iconCircle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.pro,
  },
  smallIconCircle: { width: 20, height: 20 },
  label: { flexShrink: 1 },
}));
