import { Group, PlaneGeometry, ShaderMaterial, type Raycaster } from 'three';
import { memoizeByIdentity } from '@/domain/selectors';
import { TOP_Y } from '../config/dimensions';
import type { Paint, PaintName } from '../config/paints';
import { HARDWARE_PARTS, SHELL_PARTS, type Part } from '../config/parts';
import { parseHexColor } from '../utils/colors';
import { createMesh, OVERLAY_PARAMETERS, RENDER_ORDER, type ShaderMesh } from './layers';
import { GROUND_SHADOW_SHADER } from './shaders/groundShadow';
import { VERTEX_SHADER } from './shaders/lighting';
import { LENS_SHADER, PAINT_SHADER } from './shaders/paint';
import { createSweepGeometry } from './sweep';

/** One geometry per paint, built once. A disposed geometry is uploaded again on its next use. */
const getGeometries = memoizeByIdentity((parts: Part[]) =>
  [...new Set(parts.map((part) => part.paint))].map((paint) => ({
    paint,
    geometry: createSweepGeometry(parts.filter((part) => part.paint === paint)),
  })),
);

function createPaintedMeshes(parts: Part[], renderOrder: number): ShaderMesh[] {
  return getGeometries(parts).map(({ paint, geometry }) => {
    const fragmentShader = paint === 'lens' ? LENS_SHADER : PAINT_SHADER;
    const material = new ShaderMaterial({
      name: paint,
      vertexShader: VERTEX_SHADER,
      fragmentShader,
    });
    return createMesh(geometry, material, renderOrder);
  });
}

function createGroundShadow(): ShaderMesh {
  const geometry = new PlaneGeometry(4.2, 2.8).rotateX(-Math.PI / 2).translate(0, -TOP_Y - 0.04, 0);
  const shaders = { vertexShader: VERTEX_SHADER, fragmentShader: GROUND_SHADOW_SHADER };
  const material = new ShaderMaterial({ ...OVERLAY_PARAMETERS, ...shaders });
  return createMesh(geometry, material, RENDER_ORDER.groundShadow);
}

/** The camera without its stickers. */
export class CameraBody {
  private readonly shell = createPaintedMeshes(SHELL_PARTS, RENDER_ORDER.shell);
  private readonly hardware = createPaintedMeshes(HARDWARE_PARTS, RENDER_ORDER.hardware);
  private readonly meshes = [createGroundShadow(), ...this.shell, ...this.hardware];
  readonly group = new Group().add(...this.meshes);

  setPaints(paints: Record<PaintName, Paint>): void {
    for (const { material } of [...this.shell, ...this.hardware]) {
      const { color, ...finish } = paints[material.name as PaintName];
      for (const [name, value] of Object.entries({ ...finish, color: parseHexColor(color) })) {
        material.uniforms[name] = { value };
      }
    }
  }

  /** Returns the distance along the ray to the nearest lens, window or control. */
  getHardwareDistance(raycaster: Raycaster): number {
    return raycaster.intersectObjects(this.hardware)[0]?.distance ?? Infinity;
  }

  dispose(): void {
    for (const { geometry, material } of this.meshes) {
      geometry.dispose();
      material.dispose();
    }
  }
}
