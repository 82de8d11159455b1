import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { PLANS, type Plan, type Product } from '@/services/billing/BillingService';
import { getAnnualSavingPercent } from '../utils/getAnnualSavingPercent';

/** A longer price, such as "Rp 299.000,00", needs the smaller type on a 320 pt screen. */
const MAX_LARGE_PRICE_LENGTH = 9;

interface PlanPickerProps {
  /** Null while the prices load. */
  products: Product[] | null;
  selectedPlan: Plan;
  onSelect(plan: Plan): void;
}

export function PlanPicker({ products, selectedPlan, onSelect }: PlanPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useHasLargeText();
  const groupStyle = [styles.group, isStacked && styles.stackedGroup];

  if (!products) {
    return (
      <View accessible aria-busy aria-label={t('paywall.loadingPrices')} style={groupStyle}>
        {PLANS.map((plan) => (
          <View key={plan} style={[styles.card, !isStacked && styles.columnCard]}>
            <Text variant="label">{t(`paywall.plan.${plan}.name`)}</Text>
            <View style={styles.pricePlaceholder} />
          </View>
        ))}
      </View>
    );
  }

  const savingPercent = getAnnualSavingPercent(products);
  const hasLongPrice = products.some(
    ({ displayPrice }) => displayPrice.length > MAX_LARGE_PRICE_LENGTH,
  );
  return (
    <View role="radiogroup" style={groupStyle}>
      {products.map(({ plan, displayPrice }) => {
        const isSelected = plan === selectedPlan;
        const name = t(`paywall.plan.${plan}.name`);
        const period = t(`paywall.plan.${plan}.period`);
        const saving =
          plan === 'annual' && savingPercent
            ? t('paywall.saving', { percent: savingPercent })
            : null;
        return (
          <Touchable
            key={plan}
            role="radio"
            aria-label={[name, `${displayPrice} ${period}`, saving].filter(Boolean).join(', ')}
            aria-checked={isSelected}
            onPress={() => onSelect(plan)}
            style={[styles.card, !isStacked && styles.columnCard, isSelected && styles.selected]}
          >
            <View style={styles.nameRow}>
              <Text variant="label">{name}</Text>
              <View style={[styles.radio, isSelected && styles.selectedRadio]}>
                {isSelected && <Icon name="check" size={12} color="onPro" />}
              </View>
            </View>
            <Text variant={hasLongPrice ? 'bodyStrong' : 'heading'}>{displayPrice}</Text>
            <Text variant="footnote" color="textSecondary">
              {period}
            </Text>
            {saving !== null && (
              <View style={styles.badge}>
                <Text variant="caption" color="onPrimary" isInBar>
                  {saving}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs },
  stackedGroup: { flexDirection: 'column' },
  card: {
    minHeight: 88,
    paddingTop: 12,
    paddingBottom: SPACING.sm,
    paddingHorizontal: 12,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
  },
  columnCard: { flex: 1 },
  selected: { borderColor: colors.pro, backgroundColor: colors.proTint },
  nameRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  radio: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    borderRadius: RADIUS.pill,
  },
  selectedRadio: { borderColor: colors.pro, backgroundColor: colors.pro },
  badge: {
    position: 'absolute',
    top: -11,
    left: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  pricePlaceholder: {
    width: '60%',
    height: 20,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
