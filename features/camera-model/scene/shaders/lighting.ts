import { LENS } from '@/domain/cameraSurface';
import { FRONT_Z, REWIND_KNOB, SHUTTER, SPEED_DIAL, TOP_Y } from '../../config/dimensions';

// The lights are functions of direction, so they need no environment map, float target or texture.
// Every fragment shader writes premultiplied sRGB, to the screen and to a render target alike.

/** Formats numbers as the arguments of a GLSL float constructor. */
export function formatFloats(...values: number[]): string {
  return values.map((value) => value.toFixed(4)).join(', ');
}

const DECLARATIONS = /* glsl */ `
  const vec3 KEY_LIGHT = normalize(vec3(0.12, 0.66, 0.74));
  varying vec3 vModelPosition;
  varying vec3 vModelNormal;
  varying vec3 vModelLight;
  varying vec3 vViewPosition;
  varying vec3 vViewNormal;
  varying vec2 vUv;
`;

export const VERTEX_SHADER = /* glsl */ `
  ${DECLARATIONS}

  void main() {
    vec4 viewPosition = modelViewMatrix * vec4(position, 1.0);
    // Shades flat faces as if they were slightly convex, so that reflections travel across them.
    vec3 bulge = 0.075 * (position - normal * dot(position, normal));
    vModelPosition = position;
    vModelNormal = normal;
    vModelLight = normalize(KEY_LIGHT * normalMatrix);
    vViewPosition = viewPosition.xyz;
    vViewNormal = normalMatrix * (normal + bulge);
    vUv = uv;
    gl_Position = projectionMatrix * viewPosition;
  }
`;

export const LIGHTING = /* glsl */ `
  ${DECLARATIONS}

  const vec3 LENS = vec3(${formatFloats(LENS.x, LENS.y, LENS.radius)});
  const vec2 FRONT_AND_TOP = vec2(${formatFloats(FRONT_Z, TOP_Y)});

  float getBand(float value, float center, float halfWidth, float blur) {
    float coverage = 1.0 - smoothstep(halfWidth - blur, halfWidth + blur, abs(value - center));
    return coverage * min(1.0, 0.35 + halfWidth / blur);
  }

  // The brightness of the soft boxes in a view-space direction: slanted strips and a ceiling panel.
  float getSoftBoxes(vec3 direction, float roughness) {
    float blur = 0.012 + 0.75 * roughness * roughness;
    float azimuth = atan(direction.x, direction.z) - 0.45 * direction.y;
    float strips = getBand(azimuth, 0.7, 0.105, blur)
      + 0.75 * getBand(azimuth, 0.87, 0.018, blur)
      + 0.7 * getBand(azimuth, 1.9, 0.2, blur)
      + 0.8 * getBand(azimuth, -0.45, 0.12, blur)
      + 0.9 * getBand(azimuth, -1.6, 0.2, blur);
    float stripFade = smoothstep(-0.85, -0.1, direction.y) * (1.0 - smoothstep(0.4, 0.7, direction.y));
    return 1.25 * strips * stripFade + 0.5 * smoothstep(0.72 - blur, 0.76 + blur, direction.y);
  }

  // The brightness of the room behind the soft boxes. Its dark patches give chrome its contrast.
  float getRoom(vec3 direction, float roughness) {
    float patches = smoothstep(0.1, 0.8, sin(4.5 * direction.x - 2.0 * direction.y + 2.4 * direction.z));
    return (0.52 + 0.14 * direction.y) * (1.0 - 0.85 * patches * (1.0 - roughness));
  }

  // The light that passes a cylinder (x, y, radius) to a point on the plane that it stands on.
  float getCylinderShade(vec2 point, vec3 cylinder, float height, vec3 light) {
    vec2 offset = point - cylinder.xy;
    vec2 shadowEnd = -0.6 * height * light.xy / max(light.z, 0.55);
    float fraction = clamp(dot(offset, shadowEnd) / (dot(shadowEnd, shadowEnd) + 1e-5), 0.0, 1.0);
    float castDistance = length(offset - shadowEnd * fraction) - cylinder.z;
    float castShadow = 1.0 - smoothstep(-0.35 * height, 0.4 * height, castDistance);
    float contactShadow = exp(-max(length(offset) - cylinder.z, 0.0) * 9.0 / height);
    return (1.0 - 0.42 * castShadow) * (1.0 - 0.3 * contactShadow);
  }

  // The shadows that the lens casts on the front, and the controls on the top.
  float getShade() {
    vec3 point = vModelPosition;
    if (abs(point.y - FRONT_AND_TOP.y) < 0.01) {
      vec3 light = vModelLight.xzy;
      return getCylinderShade(point.xz, vec3(${formatFloats(SHUTTER.x, SHUTTER.z, SHUTTER.radius)}), 0.22, light)
        * getCylinderShade(point.xz, vec3(${formatFloats(SPEED_DIAL.x, SPEED_DIAL.z, SPEED_DIAL.radius)}), 0.26, light)
        * getCylinderShade(point.xz, vec3(${formatFloats(REWIND_KNOB.x, REWIND_KNOB.z, REWIND_KNOB.radius)}), 0.22, light);
    }
    float depth = FRONT_AND_TOP.x - point.z;
    float isOnFront = step(-0.005, depth) * (1.0 - smoothstep(0.02, 0.3, depth));
    return mix(1.0, getCylinderShade(point.xy, LENS, 0.55, vModelLight), isOnFront);
  }

  vec3 encodeColor(vec3 color) {
    // Rolls highlights off instead of clipping them.
    vec3 excess = max(color - 0.8, 0.0);
    return pow(min(color, 0.8) + 0.2 * excess / (excess + 0.2), vec3(1.0 / 2.2));
  }
`;
