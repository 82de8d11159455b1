import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants';

/** Stacks a dialog's or a sheet's buttons, so that long labels and large text fit. */
export function DialogActions({ children }: PropsWithChildren) {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: SPACING.lg },
});
