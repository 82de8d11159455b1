import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { SPACING, TYPOGRAPHY } from '@/constants';
import { useServices } from '@/context/services';
import { PLANS, type Plan } from '@/services/billing/BillingService';
import { STORE_NAME } from '@/services/billing/platformStore';
import { useCheckout } from '../hooks/useCheckout';
import { useProducts } from '../hooks/useProducts';
import { CheckoutNotice, isNoticeKind } from './CheckoutNotice';
import { FooterLinks } from './FooterLinks';
import { PlanPicker } from './PlanPicker';

interface CheckoutFormProps {
  purchaseLabel: string;
  /** A button that completes the blocked action without Pro. */
  freeAlternative: ReactNode;
}

export function CheckoutForm({ purchaseLabel, freeAlternative }: CheckoutFormProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [productsState, reloadProducts] = useProducts();
  const { status, purchasePlan, restorePurchases } = useCheckout();
  const [preferredPlan, setPreferredPlan] = useState<Plan>(PLANS[0]);
  const products = productsState.status === 'loaded' ? productsState.products : null;
  const product = products?.find(({ plan }) => plan === preferredPlan) ?? products?.[0];

  function selectPlan(plan: Plan) {
    if (status === 'purchasing') return;
    haptics.playHaptic('selection');
    setPreferredPlan(plan);
  }

  return (
    <View>
      <View style={styles.controls}>
        {isNoticeKind(status) && <CheckoutNotice kind={status} />}
        {productsState.status === 'unavailable' ? (
          <>
            <CheckoutNotice kind="pricesUnavailable" />
            <Button label={t('common.tryAgain')} variant="pro" onPress={reloadProducts} />
          </>
        ) : (
          <>
            <PlanPicker
              products={products}
              selectedPlan={product?.plan ?? preferredPlan}
              onSelect={selectPlan}
            />
            <Button
              label={status === 'purchaseFailed' ? t('common.tryAgain') : purchaseLabel}
              variant="pro"
              isBusy={!product || status === 'purchasing'}
              disabled={!product}
              onPress={() => product && purchasePlan(product.plan)}
            />
          </>
        )}
        {freeAlternative}
        {productsState.status !== 'unavailable' && (
          <Text variant="footnote" color="textSecondary" align="center" style={styles.renewal}>
            {product
              ? t(`paywall.plan.${product.plan}.renewal`, {
                  price: product.displayPrice,
                  store: STORE_NAME,
                })
              : t('paywall.loadingPrices')}
          </Text>
        )}
      </View>
      <FooterLinks isRestoring={status === 'restoring'} onRestore={restorePurchases} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  // Two lines, so that the panel does not move when the prices arrive.
  renewal: { minHeight: 2 * TYPOGRAPHY.footnote.lineHeight },
});
