import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BottomPanel } from '@/components/BottomPanel';
import { SPACING } from '@/constants';

/** The controls below the model. With large text they scroll, so that the model keeps its room. */
export function ControlPanel({ children }: PropsWithChildren) {
  return (
    <BottomPanel style={styles.panel}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '54%', paddingHorizontal: 0 },
  // The padding is inside the scroll view, so that horizontal lists can reach the panel's edges.
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
