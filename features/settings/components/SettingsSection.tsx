import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants';

export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View>
      <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: SPACING.sm, marginLeft: SPACING.md },
  card: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
