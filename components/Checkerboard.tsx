import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS } from '@/constants';
import { useTheme } from '@/context/theme';

/** The backdrop that shows transparency. */
export function Checkerboard({ style, children, ...props }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.board, { backgroundColor: colors.checker }, style]} {...props}>
      <Image source={require('@/assets/checker.png')} resizeMode="repeat" style={styles.tiles} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { overflow: 'hidden', borderRadius: RADIUS.xl },
  tiles: { position: 'absolute', width: '100%', height: '100%' },
});
