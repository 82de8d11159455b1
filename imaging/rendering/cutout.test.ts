import {
  createFlatImage,
  decodePixels,
  drawSquareImage,
  renderPixels,
  renderTestSticker,
} from '@/test/stickerPixels';

const SIDE = 320;

/** Draws a disc with thin strands around it. */
function drawFur(canvas, paint) {
  canvas.drawCircle(160, 160, 110, paint);
  paint.setStrokeWidth(2);
  for (let angle = 0; angle < 2 * Math.PI; angle += 0.3) {
    const [x, y] = [Math.cos(angle), Math.sin(angle)];
    canvas.drawLine(160 + 100 * x, 160 + 100 * y, 160 + 130 * x, 160 + 130 * y, paint);
  }
}

function getMaximum(pixels, getValue) {
  return pixels.reduce((maximum, pixel) => Math.max(maximum, getValue(pixel)), 0);
}

test.each([
  ['matches the photo', 1.5, 1.5],
  ['is softer than the photo', 0, 4],
])(
  'white fur on green has no green rim on black when the mask %s',
  async (_name, photoSigma, maskSigma) => {
    const { pixels } = await renderPixels({
      photo: drawSquareImage(SIDE, drawFur, { background: '#00FF00', sigma: photoSigma }),
      mask: drawSquareImage(SIDE, drawFur, { sigma: maskSigma }),
    });

    expect(
      getMaximum(pixels, ({ red, green, alpha }) => ((green - red) * alpha) / 255),
    ).toBeLessThan(8);
  },
);

test('a white subject with a soft edge has no dark rim in its thumbnail on white', async () => {
  const { thumbnailBytes } = await renderTestSticker({
    photo: drawSquareImage(SIDE, drawFur, { background: 'black', sigma: 1 }),
    mask: drawSquareImage(SIDE, drawFur, { sigma: 1 }),
  });

  const { pixels } = decodePixels(thumbnailBytes);

  expect(getMaximum(pixels, ({ red, alpha }) => ((255 - red) * alpha) / 255)).toBeLessThan(8);
});

test('an opaque part keeps its color even when the background has the same one', async () => {
  const photo = drawSquareImage(
    SIDE,
    (canvas, paint) => canvas.drawRect({ x: 64, y: 64, width: 196, height: 196 }, paint),
    { background: '#00FF00' },
  );
  const mask = drawSquareImage(SIDE, (canvas, paint) =>
    canvas.drawRect({ x: 60, y: 60, width: 200, height: 200 }, paint),
  );

  const { getPixel } = await renderPixels({ photo, mask });

  expect(getPixel(16, 100)).toMatchObject({ red: 0, green: 255, blue: 0, alpha: 255 });
});

test('a subject that is translucent everywhere keeps its color', async () => {
  const subject = { photo: createFlatImage(40, 'blue'), mask: createFlatImage(40, '#FFFFFF80') };

  const { getPixel } = await renderPixels(subject);

  expect(getPixel(36, 36)).toMatchObject({ red: 0, green: 0, blue: 255, alpha: 128 });
});

test('a transparent image that is its own mask keeps its alpha', async () => {
  const image = createFlatImage(40, '#FF000080');

  const { getPixel } = await renderPixels({ photo: image, mask: image });

  expect(getPixel(36, 36)).toMatchObject({ red: 255, green: 0, alpha: 128 });
});
