import {
  BufferAttribute,
  BufferGeometry,
  DataTexture,
  LinearFilter,
  LinearMipmapLinearFilter,
  PlaneGeometry,
  ShaderMaterial,
  Sphere,
  Vector3,
  type Vector2,
} from 'three';
import { getFacePoint, getSurfacePoint, wrapFacePoint } from '@/domain/cameraSurface';
import { DECAL_SIZE } from '@/domain/placement';
import type { Placement } from '@/domain/records';
import { ALPHA_OFFSET, BYTES_PER_PIXEL, type Pixels } from '@/imaging/pixels';
import { parseHexColor } from '../utils/colors';
import { DECAL_MARGIN } from './decalImages';
import { createMesh, OVERLAY_PARAMETERS, type ShaderMesh } from './layers';
import { DECAL_SHADER } from './shaders/decal';
import { VERTEX_SHADER } from './shaders/lighting';

export type DecalPose = Omit<Placement, 'placedAt'>;

const SEGMENT_COUNT = 16;
const SHADOW_OFFSET_PIXELS = 4;
const LIFT_DISTANCE = 0.8;
const LIFT_GROWTH = 1.3;

/** A grid whose `uv` is the image's position: its origin is at the top left. */
const GRID = new PlaneGeometry(1, 1, SEGMENT_COUNT, SEGMENT_COUNT);
const GRID_UVS = GRID.attributes.uv.array.map((value, index) => (index % 2 ? 1 - value : value));

function createTexture({ bytes, width, height }: Pixels): DataTexture {
  const texture = new DataTexture(bytes, width, height);
  texture.generateMipmaps = true;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.magFilter = LinearFilter;
  texture.needsUpdate = true;
  return texture;
}

function createGeometry(): BufferGeometry {
  const createVectors = () => new BufferAttribute(new Float32Array(GRID_UVS.length * 1.5), 3);
  return new BufferGeometry()
    .setIndex(GRID.index && GRID.index.clone())
    .setAttribute('uv', new BufferAttribute(GRID_UVS, 2))
    .setAttribute('position', createVectors())
    .setAttribute('normal', createVectors());
}

/** An image that is wrapped onto the shell like a real sticker, so no edge stretches it. */
export class Decal {
  readonly mesh: ShaderMesh;
  private readonly texture: DataTexture;
  private readonly center = new Vector3();
  private readonly centerNormal = new Vector3();

  constructor(
    private readonly image: Pixels,
    shadowOpacity: number,
  ) {
    this.texture = createTexture(image);
    const material = new ShaderMaterial({
      ...OVERLAY_PARAMETERS,
      vertexShader: VERTEX_SHADER,
      fragmentShader: DECAL_SHADER,
      uniforms: {
        map: { value: this.texture },
        tint: { value: [1, 1, 1] },
        opacity: { value: 1 },
        shadowOpacity: { value: shadowOpacity },
        shadowOffset: { value: [0, 0] },
      },
    });
    this.mesh = createMesh(createGeometry(), material, 0);
  }

  setPose(pose: DecalPose): void {
    const { width, height } = this.image;
    const pixelSize = (DECAL_SIZE * pose.scale) / (Math.max(width, height) - 2 * DECAL_MARGIN);
    const angle = (pose.rotationDeg * Math.PI) / 180;
    const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
    const origin = getFacePoint(pose);
    const { geometry, material } = this.mesh;
    const { position, normal } = geometry.attributes;
    for (let index = 0; index < position.count; index++) {
      const x = (GRID_UVS[2 * index] - 0.5) * width * pixelSize;
      const y = (0.5 - GRID_UVS[2 * index + 1]) * height * pixelSize;
      const point = wrapFacePoint(
        pose.face,
        origin.x + x * cos + y * sin,
        origin.y - x * sin + y * cos,
      );
      position.setXYZ(index, point.position.x, point.position.y, point.position.z);
      normal.setXYZ(index, point.normal.x, point.normal.y, point.normal.z);
    }
    position.needsUpdate = true;
    normal.needsUpdate = true;

    const centerPoint = getSurfacePoint(pose);
    this.center.copy(centerPoint.position);
    this.centerNormal.copy(centerPoint.normal);
    geometry.boundingSphere = new Sphere(this.center, Math.hypot(width, height) * pixelSize * 0.6);
    // The shadow falls down the face at any rotation.
    material.uniforms.shadowOffset.value = [
      (SHADOW_OFFSET_PIXELS * sin) / width,
      (SHADOW_OFFSET_PIXELS * cos) / height,
    ];
  }

  /** Multiplies the image by `color`. */
  setTint(color: string): void {
    this.mesh.material.uniforms.tint.value = parseHexColor(color);
  }

  setOpacity(opacity: number): void {
    this.mesh.material.uniforms.opacity.value = opacity;
  }

  /** Raises the decal off the body and enlarges it about its center. `lift` 0 is at rest. */
  setLift(lift: number): void {
    const scale = 1 + LIFT_GROWTH * lift;
    this.mesh.scale.setScalar(scale);
    this.mesh.position
      .copy(this.center)
      .multiplyScalar(1 - scale)
      .addScaledVector(this.centerNormal, LIFT_DISTANCE * Math.max(0, lift));
  }

  isOpaqueAt(uv: Vector2): boolean {
    const { bytes, width, height } = this.image;
    const pixelIndex = Math.floor(uv.y * height) * width + Math.floor(uv.x * width);
    return bytes[BYTES_PER_PIXEL * pixelIndex + ALPHA_OFFSET] > 127;
  }

  dispose(): void {
    this.mesh.removeFromParent();
    this.mesh.geometry.dispose();
    this.mesh.material.dispose();
    this.texture.dispose();
  }
}
