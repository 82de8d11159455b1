import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { OverlayProvider } from '@/context/overlays/OverlayProvider';
import { useServices } from '@/context/services';
import { useStores } from '@/context/stores';
import { useTheme } from '@/context/theme';
import { Navigator } from './Navigator';

const MAINTENANCE_DELAY_MS = 3000;

/** Starts the work that the first frame does not need. */
function useBackgroundWork() {
  const { segmentation } = useServices();
  const { entitlement, library, sync } = useStores();

  useEffect(() => entitlement.startMonitoring(), [entitlement]);
  useEffect(() => sync.startSync(), [sync]);
  useEffect(() => {
    const timer = setTimeout(() => {
      segmentation.prepareModel().catch(console.warn);
      library.removeUnreferencedFiles().catch(console.warn);
    }, MAINTENANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [library, segmentation]);
}

export function LoadedApp() {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  useBackgroundWork();

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <OverlayProvider>
        <Navigator />
      </OverlayProvider>
    </NavigationContainer>
  );
}
