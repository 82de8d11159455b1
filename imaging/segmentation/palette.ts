type Channels = readonly Int16Array[];

interface Cluster {
  samples: number[];
  node: TreeNode;
  /** The channel with the largest squared error, its mean and that error. */
  channel: Int16Array;
  mean: number;
  error: number;
}

interface TreeNode {
  index: number;
  split: { channel: Int16Array; threshold: number; low: TreeNode; high: TreeNode } | null;
}

const MAX_TRAINING_SAMPLE_COUNT = 2000;

function createCluster(channels: Channels, samples: number[], index: number): Cluster {
  const node = { index, split: null };
  const cluster = { samples, node, channel: channels[0], mean: 0, error: 0 };
  for (const channel of channels) {
    let sum = 0;
    let squareSum = 0;
    for (let position = 0; position < samples.length; position++) {
      const value = channel[samples[position]];
      sum += value;
      squareSum += value * value;
    }
    const mean = sum / samples.length;
    const error = squareSum - sum * mean;
    if (error > cluster.error) Object.assign(cluster, { channel, mean, error });
  }
  return cluster;
}

/**
 * Returns a function from a sample's index in `channels` to its bin, below `maxColorCount`. The
 * bins come from repeatedly splitting the cluster with the largest squared error at its mean.
 *
 * Wan, Prusinkiewicz and Wong, "Variance-Based Color Image Quantization for Frame Buffer
 * Display", Color Research and Application, 1990.
 */
export function createQuantizer(channels: Channels, maxColorCount: number) {
  const sampleCount = channels[0].length;
  const trainingCount = Math.min(sampleCount, MAX_TRAINING_SAMPLE_COUNT);
  const trainingSamples = Array.from({ length: trainingCount }, (_, position) =>
    Math.floor((position * sampleCount) / trainingCount),
  );
  const clusters = [createCluster(channels, trainingSamples, 0)];
  const root = clusters[0].node;
  while (clusters.length < maxColorCount) {
    const { samples, node, channel, mean, error } = clusters.reduce((worst, cluster) =>
      cluster.error > worst.error ? cluster : worst,
    );
    if (error < 1) break;
    const threshold = Math.floor(mean);
    const low = createCluster(
      channels,
      samples.filter((sample) => channel[sample] <= threshold),
      node.index,
    );
    const high = createCluster(
      channels,
      samples.filter((sample) => channel[sample] > threshold),
      clusters.length,
    );
    node.split = { channel, threshold, low: low.node, high: high.node };
    clusters[node.index] = low;
    clusters.push(high);
  }
  return function getBin(sample: number): number {
    let node = root;
    for (let split = node.split; split; split = node.split) {
      node = split.channel[sample] > split.threshold ? split.high : split.low;
    }
    return node.index;
  };
}
