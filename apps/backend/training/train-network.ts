import * as tf from "@tensorflow/tfjs"

import { createInputTensor, INPUT_SIDE_MULTIPLE, type Network } from "../src/scan-analysis/networks"
import type { Raster } from "../src/scan-analysis/raster"
import { applyLayer } from "../src/scan-analysis/weights"
import type { Random } from "./random"
import { applyTrainableLayer } from "./trainable-layer"

/** The expected probability for one logit, and its weight in the cross-entropy. */
export type Target = { value: 0 | 1; weight: number }

export type TrainingTask<Item extends Raster> = {
  network: Network
  createBatch: () => Item[]
  createTargets: (item: Item, probabilities: Float32Array) => Target[]
}

export type TrainingOptions = {
  stepCount: number
  random: Random
  onCheckpoint: (weights: tf.NamedTensorMap, step: number, meanLoss: number) => Promise<void>
}

const PEAK_LEARNING_RATE = 0.002
const WARMUP_STEP_COUNT = 100
const CHECKPOINT_INTERVAL = 250

class ScheduledAdamOptimizer extends tf.AdamOptimizer {
  setLearningRate(learningRate: number): void {
    this.learningRate = learningRate
  }
}

function calculateLearningRate(step: number, stepCount: number): number {
  const decay = Math.min(1, (1.6 * (stepCount - step + 1)) / stepCount)
  return PEAK_LEARNING_RATE * Math.min(step / WARMUP_STEP_COUNT, decay)
}

/** Runs the network once, to learn each layer's input size, and draws its weights at random. */
function createRandomWeights(network: Network, random: Random): tf.NamedTensorMap {
  const weights: tf.NamedTensorMap = {}
  tf.tidy(() =>
    network(tf.zeros([1, INPUT_SIDE_MULTIPLE, INPUT_SIDE_MULTIPLE, 3]), (input, layer) => {
      const shape = [layer.kernelSide, layer.kernelSide, input.shape[3], layer.channelCount]
      const limit = Math.sqrt(3 / (layer.kernelSide ** 2 * input.shape[3]))
      const filter = tf.rand(shape, () => random.getUniform(-limit, limit))
      weights[`${layer.name}/filter`] = tf.variable(filter)
      weights[`${layer.name}/bias`] = tf.variable(tf.zeros([layer.channelCount]))
      return applyLayer(input, layer, weights)
    }),
  )
  return weights
}

function calculateLoss<Item extends Raster>(
  task: TrainingTask<Item>,
  weights: tf.NamedTensorMap,
): tf.Scalar {
  const batch = task.createBatch()
  const logits = task.network(tf.concat(batch.map(createInputTensor)), (input, layer) =>
    applyTrainableLayer(input, layer, weights),
  )
  const probabilities = Float32Array.from(tf.sigmoid(logits).dataSync())
  const logitsPerItem = probabilities.length / batch.length
  const targets = batch.flatMap((item, index) =>
    task.createTargets(
      item,
      probabilities.subarray(index * logitsPerItem, (index + 1) * logitsPerItem),
    ),
  )
  const losses = tf.losses.sigmoidCrossEntropy(
    tf.tensor1d(new Float32Array(targets.map((target) => target.value))),
    tf.reshape(logits, [-1]),
    tf.tensor1d(new Float32Array(targets.map((target) => target.weight))),
    0,
    tf.Reduction.NONE,
  )
  return tf.mean(losses)
}

export async function trainNetwork<Item extends Raster>(
  task: TrainingTask<Item>,
  { stepCount, random, onCheckpoint }: TrainingOptions,
): Promise<void> {
  const weights = createRandomWeights(task.network, random)
  const optimizer = new ScheduledAdamOptimizer(PEAK_LEARNING_RATE, 0.9, 0.99, 1e-8)
  let losses: number[] = []
  for (let step = 1; step <= stepCount; step++) {
    optimizer.setLearningRate(calculateLearningRate(step, stepCount))
    tf.tidy(() => {
      const { value, grads } = optimizer.computeGradients(() => calculateLoss(task, weights))
      optimizer.applyGradients(Object.entries(grads).map(([name, tensor]) => ({ name, tensor })))
      losses.push(value.arraySync())
    })
    if (step % CHECKPOINT_INTERVAL === 0 || step === stepCount) {
      await onCheckpoint(weights, step, losses.reduce((sum, loss) => sum + loss) / losses.length)
      losses = []
    }
  }
}
