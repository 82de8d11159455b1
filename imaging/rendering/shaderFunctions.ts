/** SkSL that filters and materials share. Positions are in style units. */
export const SHADER_FUNCTIONS = `
float getRandom(float2 cell) {
  float3 mixed = fract(cell.xyx * 0.1031);
  mixed += dot(mixed, mixed.yzx + 33.33);
  return fract((mixed.x + mixed.y) * mixed.z);
}

float2 rotatePoint(float2 point, float2 direction) {
  return float2(dot(point, direction), dot(point, float2(-direction.y, direction.x)));
}

// Rises from 0 to 1 while value is within softness of threshold.
float stepSoftly(float threshold, float softness, float value) {
  return saturate((value - threshold) / (2 * softness) + 0.5);
}`;
