import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  /** `landingStickerId` plays the save animation for that sticker. */
  Shelf: { landingStickerId?: string } | undefined;
  Cutout: undefined;
  Editor: undefined;
  Studio: { cameraId: string };
  Placement: { stickerId: string };
  StickerDetail: { stickerId: string };
  OriginalPhoto: { stickerId: string };
  StickerGrid: undefined;
  Collections: undefined;
  CollectionDetail: { collectionId: string };
  /** Opened through `usePaywall`. */
  Paywall: undefined;
  Settings: undefined;
  Legal: { document: 'privacy' | 'terms' };
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

// Types useNavigation() in features/, which must not import app/.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
