// Draws the app icons and the splash image into assets/icons/. Run: node scripts/drawIcons.mjs
// The mark is a round sticker of a camera lens whose lower right edge peels up.
import { Buffer } from 'node:buffer';
import { mkdirSync, writeFileSync } from 'node:fs';
import initializeCanvasKit from 'canvaskit-wasm';
import { PNG } from 'pngjs';

const CanvasKit = await initializeCanvasKit();
const ICON_SIDE = 1024;
// The mark has radius 100. The fold is the line x = FOLD_X, before a rotation by 45 degrees.
const FOLD_X = 68;

function createPaint(color, { gradientTo, blurSigma, isErasing } = {}) {
  const paint = new CanvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(CanvasKit.parseColorString(color));
  if (gradientTo) {
    const colors = [color, gradientTo.color].map((value) => CanvasKit.parseColorString(value));
    const { from, to } = gradientTo;
    paint.setShader(
      CanvasKit.Shader.MakeLinearGradient(from, to, colors, null, CanvasKit.TileMode.Clamp),
    );
  }
  if (blurSigma) {
    paint.setMaskFilter(CanvasKit.MaskFilter.MakeBlur(CanvasKit.BlurStyle.Normal, blurSigma, true));
  }
  if (isErasing) paint.setBlendMode(CanvasKit.BlendMode.Clear);
  return paint;
}

function clipAtFold(canvas) {
  canvas.clipRect(CanvasKit.LTRBRect(-200, -200, FOLD_X, 200), CanvasKit.ClipOp.Intersect, true);
}

function drawColorMark(canvas) {
  const createGradient = (start, end, fromX, toX) =>
    createPaint(start, { gradientTo: { color: end, from: [fromX, 0], to: [toX, 0] } });
  clipAtFold(canvas);
  canvas.drawCircle(3, 3, 100, createPaint('#1E2A1C55', { blurSigma: 4 }));
  canvas.drawCircle(0, 0, 100, createPaint('#FFFFFF'));
  canvas.drawCircle(0, 0, 84, createGradient('#F4BE98', '#E29A69', -84, 84));
  canvas.drawCircle(0, 0, 64, createPaint('#F5EFE0'));
  canvas.drawCircle(0, 0, 57, createPaint('#2A2C2B'));
  canvas.drawCircle(0, 0, 41, createGradient('#16202E', '#4C7396', -30, 50));
  canvas.drawCircle(0, 0, 19, createPaint('#11161D'));
  canvas.drawCircle(-24, 0, 11, createPaint('#FFFFFF'));
  canvas.drawCircle(-11, 19, 4.5, createPaint('#FFFFFFB0'));
  canvas.drawCircle(2 * FOLD_X - 1, 0, 100, createPaint('#00000070', { blurSigma: 3.5 }));
  canvas.drawCircle(2 * FOLD_X, 0, 100, createGradient('#FFFFFF', '#DDD6C6', 42, FOLD_X));
}

function drawMonochromeMark(canvas) {
  const [fill, erase] = [createPaint('#FFFFFF'), createPaint('#FFFFFF', { isErasing: true })];
  clipAtFold(canvas);
  canvas.drawCircle(0, 0, 100, fill);
  canvas.drawCircle(0, 0, 68, erase);
  canvas.drawCircle(0, 0, 48, fill);
  canvas.drawCircle(-20, 0, 14, erase);
  canvas.drawCircle(2 * FOLD_X, 0, 109, erase);
  canvas.drawCircle(2 * FOLD_X, 0, 100, fill);
}

/** `markFraction` is the mark's diameter over the icon's side. */
function writeIcon(fileName, { drawMark, markFraction, isOpaque = false }) {
  const surface = CanvasKit.MakeSurface(ICON_SIDE, ICON_SIDE);
  const canvas = surface.getCanvas();
  if (isOpaque) {
    const gradientTo = { color: '#5E705A', from: [0, 0], to: [0, ICON_SIDE] };
    canvas.drawPaint(createPaint('#8FA68B', { gradientTo }));
  }
  const scale = (ICON_SIDE * markFraction) / 200;
  canvas.translate(ICON_SIDE / 2, ICON_SIDE / 2);
  canvas.scale(scale, scale);
  canvas.rotate(45, 0, 0);
  drawMark(canvas);
  const png = PNG.sync.read(Buffer.from(surface.makeImageSnapshot().encodeToBytes()));
  // The App Store rejects an icon with an alpha channel.
  writeFileSync(`assets/icons/${fileName}`, PNG.sync.write(png, { colorType: isOpaque ? 2 : 6 }));
}

mkdirSync('assets/icons', { recursive: true });
writeIcon('icon.png', { drawMark: drawColorMark, markFraction: 0.72, isOpaque: true });
// Android's launchers show at least the central 66/108 of an adaptive icon.
writeIcon('adaptive.png', { drawMark: drawColorMark, markFraction: 0.5 });
writeIcon('monochrome.png', { drawMark: drawMonochromeMark, markFraction: 0.46 });
writeIcon('splash.png', { drawMark: drawColorMark, markFraction: 0.8 });
