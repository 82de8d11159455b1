import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RouteParams } from './routes';
import { CollectionDetailScreen } from './screens/CollectionDetailScreen';
import { CollectionsScreen } from './screens/CollectionsScreen';
import { CutoutScreen } from './screens/CutoutScreen';
import { EditorScreen } from './screens/EditorScreen';
import { LegalScreen } from './screens/LegalScreen';
import { LicensesScreen } from './screens/LicensesScreen';
import { OriginalPhotoScreen } from './screens/OriginalPhotoScreen';
import { PaywallScreen } from './screens/PaywallScreen';
import { PlacementScreen } from './screens/PlacementScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { ShelfScreen } from './screens/ShelfScreen';
import { StickerDetailScreen } from './screens/StickerDetailScreen';
import { StickerGridScreen } from './screens/StickerGridScreen';
import { StudioScreen } from './screens/StudioScreen';

const Stack = createNativeStackNavigator<RouteParams>();

// No screen uses modal presentation: on iOS it would cover the overlay host.
const TASK_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};
// The back swipe would compete with dragging the camera or a slider.
const NO_SWIPE_OPTIONS: NativeStackNavigationOptions = { gestureEnabled: false };

/** `getComponent` defers each screen's modules until the screen is opened. */
export function Navigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Shelf" getComponent={() => ShelfScreen} />
      <Stack.Screen name="Cutout" getComponent={() => CutoutScreen} options={TASK_OPTIONS} />
      <Stack.Screen name="Editor" getComponent={() => EditorScreen} options={NO_SWIPE_OPTIONS} />
      <Stack.Screen name="Studio" getComponent={() => StudioScreen} options={NO_SWIPE_OPTIONS} />
      <Stack.Screen name="Placement" getComponent={() => PlacementScreen} options={TASK_OPTIONS} />
      <Stack.Screen name="StickerDetail" getComponent={() => StickerDetailScreen} />
      <Stack.Screen
        name="OriginalPhoto"
        getComponent={() => OriginalPhotoScreen}
        options={TASK_OPTIONS}
      />
      <Stack.Screen name="StickerGrid" getComponent={() => StickerGridScreen} />
      <Stack.Screen name="Collections" getComponent={() => CollectionsScreen} />
      <Stack.Screen name="CollectionDetail" getComponent={() => CollectionDetailScreen} />
      <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} options={TASK_OPTIONS} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="Legal" getComponent={() => LegalScreen} />
      <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
    </Stack.Navigator>
  );
}
