import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants';

/** A titled row of chips in the dev menu. */
export function ControlGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text variant="caption" color="textSecondary">
        {title}
      </Text>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginBottom: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
