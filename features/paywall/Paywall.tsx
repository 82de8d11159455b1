import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomPanel } from '@/components/BottomPanel';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ProWordmark } from '@/components/ProWordmark';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '@/constants';
import { useServices } from '@/context/services';
import { useIsPro } from '@/context/stores';
import { useTheme } from '@/context/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { BenefitList } from './components/BenefitList';
import { CheckoutForm } from './components/CheckoutForm';
import { ExcessList } from './components/ExcessList';
import { FreeAlternative } from './components/FreeAlternative';
import { StyleShowcase } from './components/StyleShowcase';
import { usePaywallRequest } from './usePaywall';
import { describeReason } from './utils/describeReason';

const COMPACT_HEIGHT = 700;
const CLOSE_BUTTON_INSET = SPACING.md + MIN_TOUCH_SIZE;

export function Paywall() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const { reason, closePaywall } = usePaywallRequest();
  const isPro = useIsPro();
  const [wasProOnOpen] = useState(isPro);
  const isUpgraded = isPro && !wasProOnOpen;
  const isCompact = height < COMPACT_HEIGHT;
  // With large text, a pinned checkout form would leave no room for the content.
  const isPanelPinned = isPro || !hasLargeText;
  // The compact checkout layout has the showcase beside the close button.
  const showcaseInset = isCompact && !isPro ? CLOSE_BUTTON_INSET : 0;

  useEffect(() => {
    if (!isUpgraded) return;
    haptics.playHaptic('success');
    AccessibilityInfo.announceForAccessibility(t('paywall.upgraded.title'));
  }, [isUpgraded, haptics, t]);

  const proState = isUpgraded ? 'upgraded' : 'alreadyPro';
  const { title, message } = isPro
    ? { title: t(`paywall.${proState}.title`), message: t(`paywall.${proState}.message`) }
    : describeReason(t, reason);

  const panel = (
    <BottomPanel>
      {isPro ? (
        <Button label={t('paywall.continue')} variant="pro" onPress={() => closePaywall()} />
      ) : (
        <CheckoutForm
          purchaseLabel={t(reason.kind === 'proStyle' ? 'paywall.upgrade' : 'paywall.subscribe')}
          freeAlternative={<FreeAlternative reason={reason} onChoose={closePaywall} />}
        />
      )}
    </BottomPanel>
  );

  return (
    <Screen testID="paywall">
      <LinearGradient
        colors={[colors.proTint, colors.background]}
        locations={[0, 0.6]}
        style={StyleSheet.absoluteFill}
      />
      <IconButton
        icon="x"
        label={t('common.close')}
        onPress={() => closePaywall()}
        style={[styles.closeButton, { top: insets.top + SPACING.sm }]}
      />
      <ScrollView contentContainerStyle={styles.scrollContent}>
        {!isCompact && <ProWordmark style={styles.wordmark} />}
        <View style={[styles.content, isCompact && styles.compactContent]}>
          <StyleShowcase width={Math.min(width - 2 * showcaseInset, MAX_CONTENT_WIDTH)} />
          <View style={styles.headline}>
            <Text role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
              {title}
            </Text>
            <Text variant={isCompact ? 'footnote' : 'body'} color="textSecondary" align="center">
              {message}
            </Text>
          </View>
          {!isPro && reason.kind === 'overLimit' && <ExcessList violation={reason} />}
          <BenefitList isCompact={isCompact && !hasLargeText} />
        </View>
        {!isPanelPinned && panel}
      </ScrollView>
      {isPanelPinned && panel}
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', left: SPACING.md, zIndex: 1 },
  wordmark: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, marginTop: SPACING.sm },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: SPACING.md,
  },
  compactContent: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  headline: { gap: SPACING.xs },
});
