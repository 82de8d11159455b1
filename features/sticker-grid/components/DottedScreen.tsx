import type { PropsWithChildren } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Screen } from '@/components/Screen';

/** A screen on dotted paper. */
export function DottedScreen({ children }: PropsWithChildren) {
  return (
    <Screen>
      <View style={StyleSheet.absoluteFill}>
        <Image source={require('@/assets/dots.png')} resizeMode="repeat" style={styles.dots} />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dots: { width: '100%', height: '100%' },
});
