import type { PropsWithChildren } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants';

/** Returns the style of a centered column that ends above the home indicator. */
export function useColumnStyle(): ViewStyle {
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: useSafeAreaInsets().bottom + SPACING.lg,
  };
}

export function ScrollScreen({ title, children }: PropsWithChildren<{ title: string }>) {
  const columnStyle = useColumnStyle();
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollView contentContainerStyle={[columnStyle, { gap: SPACING.lg }]}>{children}</ScrollView>
    </Screen>
  );
}
