import { createDifferenceMeter, type LabImage } from './colorSpace';

const MAX_SAMPLE_COUNT = 8;
/** The log odds for a pixel of exactly a sample's color. It outweighs the color models. */
const MAX_LOG_ODDS = 7;
/** The color difference at which the log odds fall to 1/e. */
const COLOR_TOLERANCE = 30;

/**
 * Returns a function that gives the log odds of painting a pixel under the brush. The brush
 * paints its full width on the colors of its center line, and spares the colors beside them.
 *
 * Olsen and Harris, "Edge-Respecting Brushes", UIST 2008.
 */
export function createBrushPrior(image: LabImage, centerLine: readonly number[]) {
  const getSquaredDifference = createDifferenceMeter(image);
  const step = Math.ceil(centerLine.length / MAX_SAMPLE_COUNT);
  const samples = centerLine.filter((_, index) => index % step === 0);
  return function getBrushLogOdds(pixel: number): number {
    let minDifference = Infinity;
    for (let index = 0; index < samples.length; index++) {
      minDifference = Math.min(minDifference, getSquaredDifference(pixel, samples[index]));
    }
    return MAX_LOG_ODDS * Math.exp(-minDifference / COLOR_TOLERANCE ** 2);
  };
}
