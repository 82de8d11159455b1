import './polyfills';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from '@/context/services';
import type { AppServices } from '@/services/AppServices';
import { CrashBoundary } from './CrashBoundary';
import { LoadedApp } from './LoadedApp';
import { PreferenceProvider } from './PreferenceProvider';
import { StartupGate } from './StartupGate';

export function App({ services }: { services: AppServices }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <PreferenceProvider>
            <StartupGate>
              <CrashBoundary>
                <LoadedApp />
              </CrashBoundary>
            </StartupGate>
          </PreferenceProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
