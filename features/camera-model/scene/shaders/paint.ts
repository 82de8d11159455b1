import { GLASS_RADIUS } from '../../config/dimensions';
import { formatFloats, LIGHTING } from './lighting';

/** Its uniforms are the fields of `Paint`. */
export const PAINT_SHADER = /* glsl */ `
  ${LIGHTING}

  uniform vec3 color;
  uniform float roughness, coat, metalness, scattering, grain, brushing;

  float getHash(vec2 cell) {
    vec3 mixed = fract(cell.xyx * 0.1031);
    mixed += dot(mixed, mixed.yzx + 33.33);
    return fract((mixed.x + mixed.y) * mixed.z);
  }

  // Value noise from -0.5 to 0.5.
  float getNoise(vec2 point) {
    vec2 cell = floor(point);
    vec2 weight = smoothstep(0.0, 1.0, fract(point));
    float lower = mix(getHash(cell), getHash(cell + vec2(1.0, 0.0)), weight.x);
    float upper = mix(getHash(cell + vec2(0.0, 1.0)), getHash(cell + 1.0), weight.x);
    return mix(lower, upper, weight.y) - 0.5;
  }

  float getTexture() {
    if (grain + brushing == 0.0) return 1.0;
    vec3 facing = abs(vModelNormal);
    vec2 point = facing.y > 0.7 ? vModelPosition.xz
      : facing.x > facing.z ? vModelPosition.zy : vModelPosition.xy;
    if (brushing > 0.0) return 1.0 + 0.2 * brushing * getNoise(point * vec2(1.6, 120.0));
    // The difference of two samples is the relief of pebbles that are lit from above.
    vec2 pebble = mat2(0.8, 0.6, -0.6, 0.8) * point * 47.0;
    return 1.0 + 0.26 * grain * (getNoise(pebble) - getNoise(pebble + vec2(-0.3, 0.4)));
  }

  void main() {
    vec3 normal = normalize(vViewNormal);
    vec3 toEye = normalize(-vViewPosition);
    vec3 reflected = reflect(-toEye, normal);
    float fresnel = pow(1.0 - clamp(dot(normal, toEye), 0.0, 1.0), 4.0);
    // A reflection that is narrower than a pixel would sparkle, so tight curves are rougher.
    float blur = min(1.0, max(roughness, sqrt(2.5 * length(fwidth(normal)))));
    float softBoxes = getSoftBoxes(reflected, blur);
    float room = getRoom(reflected, blur);
    float shade = getShade();
    vec3 albedo = pow(color, vec3(2.2));

    float key = dot(normal, KEY_LIGHT);
    float fill = max(dot(normal, vec3(-0.92, 0.1, 0.38)), 0.0);
    float light = (0.3 + 0.04 * normal.y + 0.78 * sqrt(max(key, 0.0) + 0.02) * smoothstep(-0.4, 0.5, key) + 0.2 * fill) * shade;
    vec3 hue = albedo / max(max(albedo.r, albedo.g), max(albedo.b, 0.01));
    vec3 scattered = 0.34 * scattering * max(1.0 - light, 0.0) * hue * hue;
    // A thick coat deepens the color below it.
    vec3 diffuse = albedo * (light + scattered) * mix(vec3(1.0), 0.86 * hue, 0.55 * coat * coat);
    vec3 metal = mix(0.94 * albedo + 0.06, vec3(1.0), 0.3 * fresnel) * (1.2 * room + softBoxes) * shade;
    float highlight = coat * ((0.1 + 0.3 * albedo.g + 0.12 * coat) * softBoxes * shade + (0.012 + 0.4 * fresnel) * room);
    gl_FragColor = vec4(encodeColor(getTexture() * (mix(diffuse, metal, metalness) + highlight)), 1.0);
  }
`;

/** Coated glass above inner elements and an iris, which parallax places at different depths. */
export const LENS_SHADER = /* glsl */ `
  ${LIGHTING}

  uniform vec3 color;
  uniform mat3 normalMatrix;

  float getGlow(vec2 point, vec2 center, float radius) {
    vec2 offset = (point - center) / radius;
    return exp(-dot(offset, offset));
  }

  void main() {
    vec3 toEye = normalize(-vViewPosition);
    vec2 parallax = -(toEye * normalMatrix).xy;
    vec2 point = (vModelPosition.xy - LENS.xy) / float(${formatFloats(GLASS_RADIUS)});
    vec2 element = point + 0.22 * parallax;
    vec2 iris = point + 0.45 * parallax;
    vec2 toLight = normalize(vModelLight.xy + vec2(-0.5, 0.3));
    float lightSide = dot(element, toLight) / (length(element) + 1e-4);

    vec3 glass = pow(color, vec3(2.2));
    float coating = getBand(length(element), 0.62, 0.2, 0.16);
    glass += coating * vec3(0.07, 0.035, 0.26) * pow(max(lightSide, 0.0), 2.0);
    glass += coating * vec3(0.01, 0.15, 0.2) * pow(max(-lightSide, 0.0), 3.0);
    glass += vec3(0.03, 0.04, 0.075) * (0.35 + lightSide * lightSide)
      * (getBand(length(element), 0.84, 0.012, 0.02) + getBand(length(iris), 0.52, 0.012, 0.02));
    float bladeAngle = mod(atan(iris.y, iris.x), 0.8976) - 0.4488;
    float irisDistance = length(iris) * cos(bladeAngle);
    glass += vec3(0.008, 0.011, 0.024) * (1.0 + bladeAngle) * getBand(irisDistance, 0.3, 0.19, 0.02);
    glass *= mix(0.1, 1.0, smoothstep(0.22, 0.245, irisDistance));
    glass += vec3(0.9, 0.42, 0.16) * 0.5 * getGlow(iris, -0.3 * toLight, 0.05);
    glass += vec3(0.25, 0.5, 0.9) * 0.4 * getGlow(iris, 0.2 * toLight, 0.035);

    vec3 reflected = reflect(-toEye, normalize(vViewNormal));
    float window = getBand(reflected.x, 0.05, 0.26, 0.04) * getBand(reflected.y, 0.34, 0.16, 0.04);
    glass += vec3(0.8, 0.86, 1.0) * (0.55 * window + 0.025 * getSoftBoxes(reflected, 0.25));
    gl_FragColor = vec4(encodeColor(glass), 1.0);
  }
`;
