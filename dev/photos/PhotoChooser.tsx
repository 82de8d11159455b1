import { Image } from 'expo-image';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '@/context/theme';
import { getSampleUri, SAMPLE_NAMES } from '../samples/samplePhotos';
import type { ChooserRequest, PreviewPhotos } from './previewPhotos';

const INTRODUCTIONS = {
  camera: 'A phone opens its camera here. In the preview, pick the photo that it takes.',
  library: 'Your photo stays on this computer.',
};

function openFileDialog(choosePhoto: ChooserRequest['choosePhoto']): void {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.onchange = () => input.files?.[0] && choosePhoto(URL.createObjectURL(input.files[0]));
  input.click();
}

function ChooserSheet({ origin, choosePhoto }: ChooserRequest) {
  const cancel = () => choosePhoto(null);
  return (
    <Sheet title="Photos" isClosing={false} isCovered={false} onDismiss={cancel} onClosed={cancel}>
      <Text color="textSecondary">{INTRODUCTIONS[origin]}</Text>
      <Button
        label="Choose a file"
        icon="upload"
        onPress={() => openFileDialog(choosePhoto)}
        style={styles.button}
      />
      <Text role="heading" variant="bodyStrong" style={styles.heading}>
        Or try a sample
      </Text>
      <View style={styles.grid}>
        {SAMPLE_NAMES.map((name) => (
          <Touchable
            key={name}
            aria-label={`Sample photo: ${name}`}
            onPress={() => choosePhoto(getSampleUri(name))}
            style={styles.cell}
          >
            <Image source={getSampleUri(name)} style={styles.photo} />
          </Touchable>
        ))}
      </View>
      <Text variant="footnote" color="textSecondary">
        CC0 photos by Skitterphoto, Snapwire, Pixabay, Public Domain Pictures and Rachel Michetti.
      </Text>
      <Button label="Cancel" variant="secondary" onPress={cancel} style={styles.button} />
    </Sheet>
  );
}

/** Stands in for the system's picker, so it is outside the app and has its own providers. */
export function PhotoChooser({ photos }: { photos: PreviewPhotos }) {
  const request = useStore(photos.store, (state) => state.request);
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  if (!request) return null;
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <SafeAreaProvider>
        <ThemeContext value={theme}>
          <ChooserSheet {...request} />
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.md },
  heading: { marginTop: SPACING.lg },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.xs,
    marginVertical: SPACING.sm,
  },
  cell: { width: '33.33%', aspectRatio: 1, padding: SPACING.xs },
  photo: { flex: 1, borderRadius: RADIUS.lg },
});
