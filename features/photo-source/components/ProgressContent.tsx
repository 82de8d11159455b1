import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants';
import { useTheme } from '@/context/theme';

export function ProgressContent({ message }: { message: string }) {
  return (
    <View accessible role="progressbar" aria-label={message} aria-busy style={styles.content}>
      <ActivityIndicator size="large" color={useTheme().colors.primary} aria-hidden />
      <Text variant="bodyStrong" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
});
