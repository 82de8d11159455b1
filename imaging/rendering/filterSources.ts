import { LUMA_WEIGHTS } from './colors';
import { SHADER_FUNCTIONS } from './shaderFunctions';

/** `body` returns the color at position `p`. The renderer applies the cutout's alpha to it. */
function defineFilter(body: string): string {
  return `
uniform shader cutout, fineBlur, coarseBlur;
uniform float2 lumaRange;
uniform float pixelSize;
${SHADER_FUNCTIONS}

float getLuma(float3 color) { return dot(color, float3(${LUMA_WEIGHTS.join(', ')})); }

// The luma, stretched so that every subject spans 0 to 1.
float getTone(float3 color) {
  return saturate((getLuma(color) - lumaRange.x) / (lumaRange.y - lumaRange.x));
}

// Returns color with the given luma. The chroma follows the change in luma, times saturation.
float3 regrade(float3 color, float luma, float saturation) {
  float sourceLuma = getLuma(color);
  float gain = sqrt((luma + 0.05) / (sourceLuma + 0.05));
  return saturate(luma + (color - sourceLuma) * saturation * gain);
}

// The difference of Gaussians: positive on the darker side of an edge.
float getEdge(float4 fine, float4 coarse) {
  return (getLuma(coarse.rgb) - getLuma(fine.rgb)) / (lumaRange.y - lumaRange.x);
}

// The ink at p of a dot screen that covers the given fraction of the paper.
float getDot(float2 p, float2 direction, float spacing, float coverage) {
  float distanceToCenter = length(fract(rotatePoint(p, direction) / spacing) - 0.5);
  float softness = 0.6 * pixelSize / spacing;
  float radius = sqrt(coverage) * (0.55 + 0.2 * coverage * coverage + softness) - softness;
  return stepSoftly(distanceToCenter, softness, radius);
}

float4 getFine(float2 p) { return unpremul(fineBlur.eval(p)); }
float4 getCoarse(float2 p) { return unpremul(coarseBlur.eval(p)); }

float3 getColor(float2 p) { ${body} }

half4 main(float2 p) { return half4(saturate(getColor(p)), 1); }`;
}

export const FILTER_SOURCES = {
  comic: defineFilter(`
    float4 fine = getFine(p), coarse = getCoarse(p);
    float3 base = mix(fine.rgb, coarse.rgb, 0.6);
    float tone = getTone(base);
    float level = 0.3 + 0.24 * stepSoftly(0.22, 0.015, tone) + 0.2 * stepSoftly(0.5, 0.015, tone)
      + 0.2 * stepSoftly(0.8, 0.015, tone);
    float3 color = regrade(base, mix(level, getLuma(base), 0.25), 1.45);
    color *= 1 - 0.4 * getDot(p, float2(0.707), 8, saturate(0.55 - tone));
    float ink = max(stepSoftly(0.03 + 0.03 * tone, 0.008, getEdge(fine, coarse)), stepSoftly(-0.04, 0.015, -tone));
    ink = max(ink, stepSoftly(-0.88, 0.04, -coarse.a));
    return mix(color, float3(0.08, 0.06, 0.11), ink);`),

  halftone: defineFilter(`
    float3 base = getFine(p).rgb;
    float tone = getTone(base);
    float3 paper = mix(regrade(base, 0.55 + 0.4 * tone, 1.5), float3(1, 0.97, 0.88), 0.3 * tone);
    float3 ink = regrade(base, 0.08 + 0.5 * tone * tone, 1.2);
    return mix(paper, ink, getDot(p, float2(0.707), 9, 0.06 + 0.9 * (1 - tone) * (1 - 0.4 * tone)));`),

  duotone: defineFilter(`
    float tone = getTone(unpremul(cutout.eval(p) + 0.01 * fineBlur.eval(p)).rgb);
    float3 color = mix(float3(0.13, 0.07, 0.42), float3(1, 0.33, 0.47), smoothstep(0.02, 0.62, tone));
    return mix(color, float3(1, 0.9, 0.76), smoothstep(0.5, 1.05, tone));`),

  // Three inks, each with its own grain. The pink plate is out of register.
  risograph: defineFilter(`
    float3 base = getFine(p).rgb;
    float3 shifted = unpremul(fineBlur.eval(p + float2(3, -2)) + 0.05 * float4(base, 1)).rgb;
    float2 cell = floor(rotatePoint(p, float2(0.8, 0.6)) / 1.5);
    float3 grain = float3(getRandom(cell), getRandom(cell + 71), getRandom(cell + 173));
    float3 amount = float3(
      1.15 - 1.7 * getTone(base) + 0.9 * (base.b - base.r) + 0.6 * saturate(base.g - base.r),
      0.85 - getTone(shifted) + 1.5 * (shifted.r - shifted.g),
      2 * (base.g - base.b));
    float3 ink = saturate((amount - mix(float3(0.5), grain, 0.85)) * 3 + 0.5);
    return float3(0.99, 0.96, 0.89) * mix(float3(1), float3(0.08, 0.4, 0.76), 0.95 * ink.x)
      * mix(float3(1), float3(1, 0.36, 0.66), 0.9 * ink.y)
      * mix(float3(1), float3(1, 0.9, 0.15), 0.9 * ink.z);`),

  pixel: defineFilter(`
    float2 cell = floor(p / 14);
    float4 center = coarseBlur.eval((cell + 0.5) * 14);
    float3 base = center.a > 0.1 ? center.rgb / center.a : getCoarse(p).rgb;
    float dither = (mod(cell.x + cell.y, 2) - 0.5) * 0.2;
    float luma = mix(getLuma(base), 0.08 + 0.88 * getTone(base), 0.6);
    float3 color = regrade(base, floor(luma * 7 + 0.5 + dither) / 7, 1.25);
    return floor(color * 12 + 0.5) / 12 * (center.a < 0.8 ? 0.62 : 1);`),

  poster: defineFilter(`
    float tone = getTone(mix(getFine(p).rgb, getCoarse(p).rgb, 0.45));
    float3 color = mix(float3(0.03, 0.19, 0.3), float3(0.86, 0.16, 0.16), stepSoftly(0.24, 0.012, tone));
    color = mix(color, float3(0.42, 0.63, 0.66), stepSoftly(0.48, 0.012, tone));
    float stripe = stepSoftly(0.25, 0.12 * pixelSize, abs(fract(p.y / 6) - 0.5));
    return mix(color, float3(0.99, 0.91, 0.7), stepSoftly(0.66 + 0.12 * stripe, 0.012, tone));`),

  sketch: defineFilter(`
    float4 fine = getFine(p), coarse = getCoarse(p);
    float shade = 1 - getTone(fine.rgb);
    float grain = getRandom(floor(p / 1.2));
    float2 hatch = rotatePoint(p + 0.7 * sin(p.yx * 0.09), float2(0.77, 0.64)) / 6;
    float2 lines = saturate(1 - abs(fract(hatch) - 0.5) * 4.4);
    float graphite = 0.42 * shade * shade * shade + 0.42 * lines.x * smoothstep(0.3, 0.8, shade)
      + 0.4 * lines.y * smoothstep(0.62, 0.95, shade);
    graphite += smoothstep(0.006, 0.06, getEdge(fine, coarse)) + 0.9 * (1 - smoothstep(0.62, 0.86, coarse.a));
    return mix(float3(0.98, 0.97, 0.94), float3(0.15, 0.15, 0.18), saturate(graphite) * (0.72 + 0.28 * grain));`),

  neon: defineFilter(`
    float4 fine = getFine(p), coarse = getCoarse(p);
    float edge = -getEdge(fine, coarse);
    float position = saturate((p.x + p.y) / 900);
    float3 tube = mix(float3(0.1, 0.9, 1), float3(1, 0.2, 0.8), smoothstep(0.3, 0.7, position));
    float rim = saturate(1 - abs(coarse.a - 0.85) * 6.7);
    float tone = getTone(coarse.rgb);
    float3 color = float3(0.05, 0.02, 0.14) + mix(float3(0.3, 0.1, 0.7), tube, 0.4) * tone * tone * 0.6;
    color += tube * (smoothstep(0.012, 0.05, edge) + rim);
    return color + 0.6 * (smoothstep(0.04, 0.09, edge) + rim * rim * rim);`),
};
