import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import { limitSize, type Rect } from '@/domain/geometry';
import { findPixelBounds } from '../alpha';
import { getImageSize, renderImage } from '../images';
import { createImageFromPixels, readPixels } from '../pixels';
import {
  createImageShader,
  createPaint,
  createRuntimeShader,
  drawBlurred,
  placeImage,
  type PlacedImage,
} from './drawing';
import { inflateRect } from './rects';
import { runWithResources, type TrackResource } from './resources';
import { groupTiles } from './tiles';

const ESTIMATE_SIDE = 64;
/** In pixels of the estimate. The wide blur reaches across soft edges; the narrow one dominates. */
const ESTIMATE_SIGMAS = [4, 1];

/** Color matrices whose alpha is 1 only where the mask is certain. */
const FOREGROUND_WEIGHT = [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 10, -9];
const BACKGROUND_WEIGHT = [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, -10, 1];

// An edge pixel mixes the subject's color with the background's. The shader subtracts the part
// that points from the nearby subject color to the nearby background color. A photo's own
// transparency is not such a mixture, so coverage is measured relative to the photo's alpha.
const DECONTAMINATION_SOURCE = `
uniform shader photo, mask, foreground, background;

half4 main(float2 position) {
  half4 pixel = photo.eval(position);
  half alpha = min(mask.eval(position).a, pixel.a);
  half4 color = unpremul(pixel);
  half coverage = alpha / max(pixel.a, 0.001);
  if (coverage > 0 && coverage < 1) {
    half4 inside = unpremul(foreground.eval(position));
    half3 spill = unpremul(background.eval(position)).rgb - inside.rgb;
    half spillAmount = saturate(dot(color.rgb - inside.rgb, spill) / (dot(spill, spill) + 0.002));
    half3 clean = color.rgb - spill * min(spillAmount, 4 * (1 - coverage));
    clean = mix(inside.rgb, saturate(clean), saturate(1.5 * coverage));
    color.rgb = mix(color.rgb, clean, saturate(50 * inside.a));
  }
  return half4(color.rgb * alpha, alpha);
}`;

/** Returns a small image of the photo's local average color where `weightMatrix` is opaque. */
function estimateColors(
  photo: SkImage,
  mask: SkImage,
  rect: Rect,
  weightMatrix: number[],
): PlacedImage {
  const size = limitSize(rect, ESTIMATE_SIDE);
  return runWithResources((track) => {
    const colorFilter = track(Skia.ColorFilter.MakeMatrix(weightMatrix));
    const layers = [
      { image: photo, paint: createPaint(track) },
      { image: mask, paint: createPaint(track, { colorFilter, blendMode: BlendMode.DstIn }) },
    ];
    // Point samples keep each color with its own coverage; filtering would mix both sides.
    const drawSamples = (canvas: SkCanvas) =>
      layers.forEach(({ image, paint }) => {
        const target = { x: 0, y: 0, ...size };
        canvas.drawImageRectOptions(
          image,
          rect,
          target,
          FilterMode.Nearest,
          MipmapMode.None,
          paint,
        );
      });
    const samples = track(renderImage(size, drawSamples));
    const estimate = renderImage(size, (canvas) =>
      ESTIMATE_SIGMAS.forEach((sigma) =>
        drawBlurred(canvas, sigma, () => canvas.drawImage(samples, 0, 0)),
      ),
    );
    return placeImage(estimate, rect);
  });
}

function createEdgeShader(track: TrackResource, photo: SkImage, mask: SkImage, bounds: Rect) {
  const photoRect = { x: 0, y: 0, ...getImageSize(photo) };
  const estimateRect = inflateRect(bounds, Math.ceil(Math.max(bounds.width, bounds.height) / 16));
  const inputs = [photo, mask].map((image) =>
    createImageShader(track, { image, rect: photoRect }, FilterMode.Nearest),
  );
  const estimates = [FOREGROUND_WEIGHT, BACKGROUND_WEIGHT].map((weightMatrix) =>
    createImageShader(track, track(estimateColors(photo, mask, estimateRect, weightMatrix))),
  );
  return createRuntimeShader(track, DECONTAMINATION_SOURCE, [], [...inputs, ...estimates]);
}

/** Returns the subject, cropped to the mask's bounds, with no background color in its edges. */
export function createCutout(photo: SkImage, mask: SkImage): SkImage {
  if (photo.width() !== mask.width() || photo.height() !== mask.height()) {
    throw new RangeError(
      `mask must be ${photo.width()} × ${photo.height()}, received ${mask.width()} × ${mask.height()}.`,
    );
  }
  const maskPixels = readPixels(mask);
  const bounds = findPixelBounds(maskPixels);
  if (!bounds) throw new RangeError('mask must have at least one pixel with alpha above 0.');
  // The shader is slow on a CPU surface, so it runs on the edges only.
  const tiles = groupTiles(maskPixels, bounds);

  return runWithResources((track) => {
    const copyPaint = createPaint(track, { blendMode: BlendMode.Src });
    // Two encoded images can exceed Skia's decode cache, and would be decoded again for each tile.
    const decodedMask = track(createImageFromPixels(maskPixels));
    const shader = createEdgeShader(track, photo, decodedMask, bounds);
    const edgePaint = createPaint(track, { shader, blendMode: BlendMode.Src });
    edgePaint.setAntiAlias(false);
    // One draw call sets the shader up once.
    const edgePathBuilder = track(Skia.PathBuilder.Make());
    tiles.edge.forEach((rect) => edgePathBuilder.addRect(rect));
    return renderImage(bounds, (canvas) => {
      canvas.translate(-bounds.x, -bounds.y);
      tiles.opaque.forEach((rect) => canvas.drawImageRect(photo, rect, rect, copyPaint));
      canvas.drawPath(track(edgePathBuilder.build()), edgePaint);
    });
  });
}
