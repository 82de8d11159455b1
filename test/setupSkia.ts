import { runInThisContext } from 'node:vm';

// CanvasKit is loaded outside Jest's sandbox, and accepts gradient colors only in an array of its
// own realm.
const OuterArray: ArrayConstructor = runInThisContext('Array');
const { Shader } = globalThis.CanvasKit;
const makeLinearGradient = Shader.MakeLinearGradient;
Shader.MakeLinearGradient = (start, end, colors, ...options) =>
  makeLinearGradient(start, end, OuterArray.from(colors as Float32Array[]), ...options);
