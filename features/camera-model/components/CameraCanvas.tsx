import { useIsFocused } from '@react-navigation/native';
import { Canvas } from '@react-three/fiber';
import { useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import { useServices } from '@/context/services';
import type { Camera } from '@/domain/records';
import { GlBoundary } from './GlBoundary';
import { ModelUnavailable } from './ModelUnavailable';
import { SceneRenderer, type SceneContent } from './SceneRenderer';

interface CameraCanvasProps extends Omit<SceneContent, 'appearance'> {
  camera: Camera;
  gesture: ComposedGesture;
  /** Called if GL fails to start, when a flat picture replaces the model. */
  onFailure?(): void;
  style?: StyleProp<ViewStyle>;
}

const ROTATION_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Shows the model. Only the focused screen has a canvas: Android destroys a hidden GL context. */
export function CameraCanvas({ camera, gesture, onFailure, style, ...content }: CameraCanvasProps) {
  const { t } = useTranslation();
  const { documentFiles } = useServices();
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);
  // The orbit is not React state, so a turn needs a render to update the accessibility value.
  const [, requestRender] = useReducer((count: number) => count + 1, 0);

  function rotateModel({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    content.orbit.turnToAdjacentFace(direction);
    requestRender();
  }

  function showFallback() {
    setHasFailed(true);
    onFailure?.();
  }

  if (hasFailed)
    return (
      <View style={style}>
        <ModelUnavailable camera={camera} />
      </View>
    );
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS derives no adjustable trait from role="slider".
        accessibilityRole="adjustable"
        aria-label={t('cameraModel.label', { name: camera.name })}
        aria-valuetext={t(`cameraModel.face.${content.orbit.getFace()}`)}
        accessibilityHint={t('cameraModel.hint')}
        accessibilityActions={ROTATION_ACTIONS}
        onAccessibilityAction={rotateModel}
        collapsable={false}
        style={style}
      >
        <View style={styles.canvas}>
          {isFocused && (
            <GlBoundary onError={showFallback}>
              <Canvas frameloop="demand" flat>
                <SceneRenderer {...content} appearance={camera} files={documentFiles} />
              </Canvas>
            </GlBoundary>
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // On phones the canvas has a PanResponder that would claim every touch.
  canvas: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
