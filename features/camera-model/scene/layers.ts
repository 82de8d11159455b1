import {
  CustomBlending,
  Mesh,
  OneFactor,
  OneMinusSrcAlphaFactor,
  Sphere,
  Vector3,
  type BufferGeometry,
  type ShaderMaterial,
} from 'three';
import { MAX_DECAL_COUNT } from '@/domain/placement';

/**
 * Decals use no depth test, so a 16-bit depth buffer cannot make them flicker. The shell is convex,
 * so back-face culling hides the far ones, and the hardware is drawn over the near ones.
 */
export const RENDER_ORDER = {
  groundShadow: 0,
  shell: 1,
  wordmark: 2,
  firstDecal: 3,
  hardware: 3 + MAX_DECAL_COUNT,
  landingDecal: 4 + MAX_DECAL_COUNT,
};

/** Blends premultiplied output without `transparent`, which would draw after all opaque meshes. */
export const OVERLAY_PARAMETERS = {
  blending: CustomBlending,
  blendSrc: OneFactor,
  blendDst: OneMinusSrcAlphaFactor,
  depthTest: false,
  depthWrite: false,
};

export type ShaderMesh = Mesh<BufferGeometry, ShaderMaterial>;

const MODEL_BOUNDS = new Sphere(new Vector3(), 3);

export function createMesh(
  geometry: BufferGeometry,
  material: ShaderMaterial,
  renderOrder: number,
): ShaderMesh {
  // three would otherwise compute the bounds from every vertex, which is slow without a JIT.
  geometry.boundingSphere = MODEL_BOUNDS;
  const mesh = new Mesh(geometry, material);
  mesh.renderOrder = renderOrder;
  return mesh;
}
