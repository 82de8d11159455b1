import { createDifferenceMeter, type LabImage } from './colorSpace';
import { createGraph, type Graph } from './graph';
import type { Superpixels } from './superpixels';

/** The adjacency graph of superpixels, called regions. Lengths and areas are in raster pixels. */
export interface RegionGraph extends Graph {
  areas: Int32Array;
  centerXs: Float32Array;
  centerYs: Float32Array;
  meanColors: Record<'l' | 'a' | 'b', Float32Array>;
  edgeLengths: Int32Array;
  /** The color difference across each edge. */
  edgeContrasts: Float32Array;
  /** The contrast across each edge, where 1 is typical of the photo and of the edge's vicinity. */
  edgeStrengths: Float32Array;
}

/** The weight of the difference of mean colors against that of the pixels along an edge. */
const MEAN_COLOR_WEIGHT = 0.5;
/** How far an edge is judged against its vicinity rather than against the whole photo. */
const LOCAL_NORMALIZATION = 0.3;
/** Keeps sensor noise in a plain photo from counting as contrast. */
const NOISE_CONTRAST = 2;

function measureRegions({ width, height, l, a, b }: LabImage, { count, indices }: Superpixels) {
  const [areas, xSums, ySums, lSums, aSums, bSums] = Array.from(
    { length: 6 },
    () => new Int32Array(count),
  );
  for (let y = 0, pixel = 0; y < height; y++) {
    for (let x = 0; x < width; x++, pixel++) {
      const region = indices[pixel];
      areas[region]++;
      xSums[region] += x;
      ySums[region] += y;
      lSums[region] += l[pixel];
      aSums[region] += a[pixel];
      bSums[region] += b[pixel];
    }
  }
  const toMeans = (sums: Int32Array) => Float32Array.from(sums, (sum, index) => sum / areas[index]);
  return {
    areas,
    centerXs: toMeans(xSums),
    centerYs: toMeans(ySums),
    meanColors: { l: toMeans(lSums), a: toMeans(aSums), b: toMeans(bSums) },
  };
}

function measureEdges(image: LabImage, { count, indices }: Superpixels) {
  const { width, height } = image;
  const getSquaredDifference = createDifferenceMeter(image);
  const edgesByKey = new Map<number, number>();
  const endpoints: number[] = [];
  const lengths: number[] = [];
  const contrastSums: number[] = [];
  function addPixelPair(pixel: number, neighbor: number) {
    const first = indices[pixel];
    const second = indices[neighbor];
    const key = first < second ? first * count + second : second * count + first;
    let edge = edgesByKey.get(key);
    if (edge === undefined) {
      edge = lengths.push(0) - 1;
      edgesByKey.set(key, edge);
      endpoints.push(first, second);
      contrastSums.push(0);
    }
    lengths[edge]++;
    contrastSums[edge] += Math.sqrt(getSquaredDifference(pixel, neighbor));
  }
  for (let y = 0, pixel = 0; y < height; y++) {
    for (let x = 0; x < width; x++, pixel++) {
      if (x > 0 && indices[pixel - 1] !== indices[pixel]) addPixelPair(pixel, pixel - 1);
      if (y > 0 && indices[pixel - width] !== indices[pixel]) addPixelPair(pixel, pixel - width);
    }
  }
  return { endpoints, lengths, contrastSums };
}

/** Returns the mean of `edgeValues` over the edges of each node. */
function averageAtNodes({ nodeCount, firstArcs, nextArcs }: Graph, edgeValues: Float32Array) {
  return new Float32Array(nodeCount).map((_, node) => {
    let sum = 0;
    let degree = 0;
    for (let arc = firstArcs[node]; arc >= 0; arc = nextArcs[arc], degree++) {
      sum += edgeValues[arc >> 1];
    }
    return sum / degree;
  });
}

/**
 * Divides each contrast by that of its surroundings, which weakens the edges inside a texture.
 *
 * Grigorescu, Petkov and Westenberg, "Contour Detection Based on Nonclassical Receptive Field
 * Inhibition", IEEE Transactions on Image Processing, 2003.
 */
function normalizeContrasts(graph: Graph, contrasts: Float32Array): Float32Array {
  const { arcTargets, edgeCount } = graph;
  const globalMean = contrasts.reduce((sum, contrast) => sum + contrast, 0) / edgeCount;
  const nodeMeans = averageAtNodes(graph, contrasts);
  const localMeans = averageAtNodes(
    graph,
    contrasts.map(
      (_, edge) => (nodeMeans[arcTargets[2 * edge]] + nodeMeans[arcTargets[2 * edge + 1]]) / 2,
    ),
  );
  return contrasts.map((contrast, edge) => {
    const localMean = Math.min(
      localMeans[arcTargets[2 * edge]],
      localMeans[arcTargets[2 * edge + 1]],
    );
    const surround = globalMean + LOCAL_NORMALIZATION * (localMean - globalMean);
    return contrast / (surround + NOISE_CONTRAST);
  });
}

export function createRegionGraph(image: LabImage, superpixels: Superpixels): RegionGraph {
  const regions = measureRegions(image, superpixels);
  const { endpoints, lengths, contrastSums } = measureEdges(image, superpixels);
  const graph = createGraph(superpixels.count, endpoints);
  const { l, a, b } = regions.meanColors;
  const contrasts = Float32Array.from(lengths, (length, edge) => {
    const first = endpoints[2 * edge];
    const second = endpoints[2 * edge + 1];
    const meanContrast = Math.hypot(
      l[first] - l[second],
      a[first] - a[second],
      b[first] - b[second],
    );
    return contrastSums[edge] / length + MEAN_COLOR_WEIGHT * meanContrast;
  });
  return {
    ...graph,
    ...regions,
    edgeLengths: Int32Array.from(lengths),
    edgeContrasts: contrasts,
    edgeStrengths: normalizeContrasts(graph, contrasts),
  };
}
