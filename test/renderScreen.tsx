import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Navigator } from '@/app/Navigator';
import { PreferenceProvider } from '@/app/PreferenceProvider';
import type { RouteParams } from '@/app/routes';
import { OverlayProvider } from '@/context/overlays/OverlayProvider';
import { ServicesContext } from '@/context/services';
import type { RecordChanges } from '@/domain/records';
import { getStores, loadStores } from '@/stores/appStores';
import { serializeChanges } from '@/stores/library/recordStorage';
import { createTestServices, type TestServices } from './createTestServices';

/** Returns services whose storage holds `records`, with their stores loaded. */
export async function loadTestApp(records: RecordChanges = {}, services = createTestServices()) {
  await services.keyValueStorage.multiSet(serializeChanges(records));
  const stores = getStores(services);
  await loadStores(stores);
  return { services, stores, getLibrary: () => stores.library.getState().library };
}

/** Renders the real navigator with route `name` above the shelf. */
export async function renderScreen<Name extends keyof RouteParams>(
  services: TestServices,
  name: Name,
  params?: RouteParams[Name],
) {
  const navigationRef = createNavigationContainerRef<RouteParams>();
  const routes = name === 'Shelf' ? [{ name, params }] : [{ name: 'Shelf' }, { name, params }];
  render(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <PreferenceProvider>
          <NavigationContainer ref={navigationRef} initialState={{ routes }}>
            <OverlayProvider>
              <Navigator />
            </OverlayProvider>
          </NavigationContainer>
        </PreferenceProvider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await act(async () => undefined);
  return { navigationRef, getRouteName: () => navigationRef.getCurrentRoute()?.name };
}
