/**
 * Hermes has no FinalizationRegistry before React Native 0.88, and three's WebGLRenderer throws
 * without one. three uses it only to forget resources that were never disposed, and the camera
 * scene disposes all of its own, so a registry that never calls back is sufficient.
 */
class InertFinalizationRegistry {
  readonly [Symbol.toStringTag] = 'FinalizationRegistry';

  register(): void {}

  unregister(): boolean {
    return false;
  }
}

globalThis.FinalizationRegistry ??= InertFinalizationRegistry;
