import { BODY, BODY_CORE } from '@/domain/cameraSurface';
import { FRONT_Z } from '../../config/dimensions';
import { formatFloats, LIGHTING } from './lighting';

/** A dark contact line under the base, inside a wide penumbra. */
export const GROUND_SHADOW_SHADER = /* glsl */ `
  ${LIGHTING}

  uniform mat4 projectionMatrix;

  void main() {
    vec2 point = vModelPosition.xz;
    vec3 footprint = vec3(${formatFloats(BODY_CORE.x, BODY_CORE.z, BODY.cornerRadius)});
    float bodyDistance = length(max(abs(point) - footprint.xy, 0.0)) - footprint.z;
    float lensDistance = length((point - vec2(LENS.x, ${formatFloats(FRONT_Z + 0.2)})) * vec2(0.8, 1.2));
    float penumbraDistance = length(max(abs(point) - footprint.xy + vec2(0.25, 0.0), 0.0) * vec2(1.25, 1.0));
    float light = (1.0 - 0.5 * (1.0 - smoothstep(-0.12, 0.12, bodyDistance)))
      * (1.0 - 0.36 * (1.0 - smoothstep(0.1, 1.15, penumbraDistance)))
      * (1.0 - 0.22 * (1.0 - smoothstep(0.0, 0.7, lensDistance)));
    float elevation = dot(normalize(vViewNormal), normalize(-vViewPosition));
    // Fades out before the edge of the view, which would cut it off in a straight line.
    vec4 clipPosition = projectionMatrix * vec4(vViewPosition, 1.0);
    vec2 edgeFade = 1.0 - smoothstep(0.86, 1.0, abs(clipPosition.xy / clipPosition.w));
    float opacity = (1.0 - light) * smoothstep(-0.1, 0.1, elevation) * edgeFade.x * edgeFade.y;
    gl_FragColor = vec4(0.0, 0.0, 0.0, opacity);
  }
`;
