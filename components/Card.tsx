import { View, type ViewProps } from 'react-native';
import { RADIUS, SHADOWS } from '@/constants';
import { createThemedStyles } from '@/context/theme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADIUS.lg, backgroundColor: colors.surface, boxShadow: SHADOWS.card },
}));
