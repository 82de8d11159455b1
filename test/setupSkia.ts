// CanvasKit is loaded outside Jest's sandbox, and rejects gradient colors whose array was created
// inside it. structuredClone also belongs to the outer realm, so its result passes that check.
const { Shader } = globalThis.CanvasKit;
const makeLinearGradient = Shader.MakeLinearGradient;
Shader.MakeLinearGradient = (start, end, colors, ...options) =>
  makeLinearGradient(start, end, structuredClone(colors), ...options);

export {};
