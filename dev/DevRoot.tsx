import { StyleSheet, View } from 'react-native';
import { App } from '@/app/App';
import type { DevEnvironment } from './DevEnvironment';
import { DevMenu } from './menu/DevMenu';
import { PhotoChooser } from './photos/PhotoChooser';

interface DevRootProps {
  environment: DevEnvironment;
  isMenuVisible: boolean;
}

/** The dev menu has its own row below the app, so it never covers a control. */
export function DevRoot({ environment, isMenuVisible }: DevRootProps) {
  return (
    <View style={styles.root}>
      <App services={environment.services} />
      {isMenuVisible && <DevMenu environment={environment} />}
      {environment.preview && <PhotoChooser photos={environment.preview.photos} />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
