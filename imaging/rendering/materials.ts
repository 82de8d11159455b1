import { TileMode, type SkShader } from '@shopify/react-native-skia';
import type { Rect } from '@/domain/geometry';
import type { StickerStyle } from '@/domain/records';
import {
  createImageShader,
  createLinearGradient,
  createRuntimeShader,
  type PlacedImage,
} from './drawing';
import type { TrackResource } from './resources';
import { SHADER_FUNCTIONS } from './shaderFunctions';

type Material = Exclude<StickerStyle['material'], 'none'>;

const FOIL_COLORS = ['#FFB8E4', '#FFF1B8', '#B8FFDC', '#A8E0FF', '#D2BCFF', '#FFB8E4'];

/** `body` returns the premultiplied color that covers the sticker at `p`, or at `uv` from 0 to 1. */
function defineMaterial(body: string): string {
  return `
uniform shader silhouette;
uniform float4 bounds;
${SHADER_FUNCTIONS}

float4 addLayer(float4 below, float3 color, float opacity) {
  return mix(below, float4(color, 1), saturate(opacity));
}

float getBand(float value, float center, float halfWidth, float softness) {
  return 1 - smoothstep(halfWidth, halfWidth + softness, abs(value - center));
}

// Positive near edges that face the light at the top left, and negative near the opposite ones.
float getBevel(float2 p) {
  return silhouette.eval(p + float2(3, 4)).a - silhouette.eval(p - float2(3, 4)).a;
}

// The shading of one fold: a sharp step at the line, which fades with distance.
float getFold(float2 uv, float2 origin, float2 normal) {
  float offset = dot(uv - origin, normal);
  return clamp(offset * 420, -1, 1) / (1 + 16 * abs(offset));
}

half4 main(float2 p) {
  float2 uv = (p - bounds.xy) / bounds.zw;
  ${body}
}`;
}

const MATERIAL_SOURCES: Record<Material, string> = {
  glossy: defineMaterial(`
    float bevel = getBevel(p);
    float inset = silhouette.eval(p).a;
    float sweep = length(uv - float2(1.9, 2.1)) - 2.32;
    float window = stepSoftly(0, 0.005, sweep) * (0.42 - 1.5 * sweep);
    float bounce = 0.2 * getBand(sweep, -0.62, 0, 0.12);
    float4 color = addLayer(float4(0), float3(0.04, 0.06, 0.14), 0.06 * uv.y + 0.08 * (1 - inset) + 0.55 * max(-bevel, 0));
    color = addLayer(color, float3(1), saturate(window) + bounce);
    return addLayer(color, float3(1), 3.2 * max(bevel, 0) * getBand(inset, 0.88, 0.02, 0.09));`),

  holo: defineMaterial(`
    float phase = 1.3 * uv.x + 0.9 * uv.y + 0.07 * sin(9 * uv.y - 5 * uv.x);
    float2 cell = floor(p / 64);
    float random = getRandom(cell + 40);
    float2 star = abs(p - (cell + 0.3 + 0.4 * fract(random * float2(17, 59))) * 64) / (8 + 11 * fract(random * 7));
    float sparkle = step(0.62, random) * saturate((1 - sqrt(star.x) - sqrt(star.y)) * 6);
    float glitter = step(0.975, getRandom(floor(p / 2.5) + 300));
    float3 rainbow = 0.7 + 0.3 * cos(6.283 * (phase + float3(0, 0.33, 0.67)));
    float4 color = addLayer(float4(0), rainbow, 0.22 + 0.09 * sin(11 * phase));
    float shine = 0.3 * getBand(phase, 0.78, 0.02, 0.16) + 0.2 * getBand(phase, 1.5, 0.01, 0.09);
    return addLayer(color, float3(1), shine + sparkle + 0.35 * glitter);`),

  paper: defineMaterial(`
    float2 bent = uv + 0.003 * sin(uv.yx * 31) + 0.008 * sin(uv.yx * 9);
    float folds = getFold(bent, float2(0.42, 0.5), float2(0.97, 0.24))
      - getFold(bent, float2(0.5, 0.58), float2(-0.17, 0.98))
      + 0.7 * getFold(bent, float2(0.72, 0.3), float2(0.74, -0.67))
      - 0.6 * getFold(bent, float2(0.25, 0.28), float2(0.6, 0.8))
      + 0.6 * getFold(bent, float2(0.7, 0.78), float2(0.82, 0.57));
    float fibers = getRandom(floor(rotatePoint(p, float2(0.87, 0.5)) / float2(5, 1.3)) + 200)
      + getRandom(floor(rotatePoint(p, float2(0.34, -0.94)) / float2(3.5, 1.6)) + 500) - 1;
    float relief = 0.11 * folds + 0.085 * fibers;
    float4 color = addLayer(float4(0), float3(0.93, 0.86, 0.72), 0.22);
    color = addLayer(color, float3(1, 0.99, 0.95), relief);
    return addLayer(color, float3(0.3, 0.22, 0.12), 0.02 - relief + 0.14 * (1 - silhouette.eval(p).a));`),
};

/** Returns the translucent finish that covers the whole sticker. */
export function createFinishShader(
  track: TrackResource,
  material: Material,
  bounds: Rect,
  silhouette: PlacedImage,
): SkShader {
  const uniforms = [bounds.x, bounds.y, bounds.width, bounds.height];
  const children = [createImageShader(track, silhouette)];
  return createRuntimeShader(track, MATERIAL_SOURCES[material], uniforms, children);
}

/** Returns the rainbow that shows on the unprinted parts of a holo sticker. */
export function createFoilShader(track: TrackResource, bounds: Rect): SkShader {
  const period = { ...bounds, width: 0.5 * bounds.width, height: 0.35 * bounds.height };
  return createLinearGradient(track, period, FOIL_COLORS, TileMode.Repeat);
}
