import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Camera, Sticker } from '@/domain/records';

export interface CameraStageProps {
  camera: Camera;
  stickers: readonly Sticker[];
  onStickerPress?(stickerId: string): void;
  /** Turns the camera to this sticker's face, and lands the sticker with a spring and a haptic. */
  landingStickerId?: string;
  onLandingEnd?(): void;
  /** Shown in place of the model if GL fails to start. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The 3D camera with its decals. Dragging anywhere in this view rotates it. */
export function CameraStage({ style }: CameraStageProps) {
  return <View style={style} />; // STARTER
}
