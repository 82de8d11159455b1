import {
  BlendMode,
  FilterMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import { getImageSize, renderImage } from '../../images';
import {
  createImageShader,
  createPaint,
  createRuntimeShader,
  drawBlurred,
} from '../../rendering/drawing';
import { runWithResources } from '../../rendering/resources';
import { findBoundaryPixels, getDilatedFlags } from '../morphology';
import type { Labeling } from '../viewport';
import { drawInPixels } from './pixelClip';
import { BACKDROP_RGB, renderPhotoViewport } from './pixelSources';

/** In raster pixels. It rounds the labels' staircase, and sets the window of the mean colors. */
const BLUR_SIGMA = 1.2;
/** The distance from the boundary, in raster pixels, beyond which coverage is 0 or 1. */
const MATTE_RADIUS = 2;

// `inside` and `outside` are the blurred photo under each label. Their alphas give the smoothed
// shape, and their unpremultiplied colors give the mean color on each side of the boundary.
const MATTE_SOURCE = `
uniform half3 backdrop;
uniform shader photo;
uniform shader inside;
uniform shader outside;

const float MIN_SQUARED_CONTRAST = 0.03;
const float SHAPE_GAIN = 4.0;
const float SHAPE_CUBIC_GAIN = 16.0;

half4 main(float2 position) {
  float4 insideSample = inside.eval(position);
  float4 outsideSample = outside.eval(position);
  float4 photoSample = photo.eval(position);
  float3 color = photoSample.rgb + (1.0 - photoSample.a) * backdrop;
  float3 insideColor = insideSample.rgb / (insideSample.a + 0.001);
  float3 outsideColor = outsideSample.rgb / (outsideSample.a + 0.001);

  // Both estimates run from -0.5 outside to 0.5 inside.
  float shape = insideSample.a / (insideSample.a + outsideSample.a + 0.001) - 0.5;
  float3 axis = insideColor - outsideColor;
  float3 offset = color - 0.5 * (insideColor + outsideColor);
  float contrast = dot(axis, axis);
  float mixture = clamp(dot(offset, axis) / (contrast + 0.0001), -0.8, 0.8);

  // The cubic lets color decide at the boundary, and outweighs it farther away.
  float colorCoverage = mixture + SHAPE_CUBIC_GAIN * shape * shape * shape;
  float confidence = contrast / (contrast + MIN_SQUARED_CONTRAST);
  return half4(saturate(0.5 + mix(SHAPE_GAIN * shape, colorCoverage, confidence)));
}`;

function blurLabeledPixels(raster: SkImage, labels: Uint8Array): SkImage {
  const size = getImageSize(raster);
  const viewport = { ...size, rect: { x: 0, y: 0, ...size } };
  return renderImage(size, (canvas) =>
    drawBlurred(canvas, BLUR_SIGMA, () =>
      drawInPixels(canvas, labels, viewport, () => canvas.drawImage(raster, 0, 0)),
    ),
  );
}

/**
 * Draws the labels as white coverage at the photo's resolution. Near the boundary, coverage is a
 * local linear function of the photo's color, so it follows the photo's edges. The shader runs
 * only there, because the canvas is a CPU surface.
 *
 * He and Sun, "Fast Guided Filter", arXiv:1505.00996, with a two-color model for each window.
 */
export function drawMatte(canvas: SkCanvas, photo: SkImage, { viewport, labels }: Labeling): void {
  runWithResources((track) => {
    const raster = track(renderPhotoViewport(photo, viewport));
    const sideShaders = [labels, labels.map((label) => label ^ 1)].map((sideLabels) =>
      createImageShader(track, {
        image: track(blurLabeledPixels(raster, sideLabels)),
        rect: viewport.rect,
      }),
    );
    const photoRect = { x: 0, y: 0, ...getImageSize(photo) };
    const photoShader = createImageShader(
      track,
      { image: photo, rect: photoRect },
      FilterMode.Nearest,
    );
    const shader = createRuntimeShader(track, MATTE_SOURCE, BACKDROP_RGB, [
      photoShader,
      ...sideShaders,
    ]);
    const band = getDilatedFlags(findBoundaryPixels(labels, viewport), viewport, MATTE_RADIUS);
    drawInPixels(canvas, labels, viewport, () => canvas.drawColor(Skia.Color('white')));
    drawInPixels(canvas, band, viewport, () =>
      canvas.drawPaint(createPaint(track, { shader, blendMode: BlendMode.Src })),
    );
  });
}
