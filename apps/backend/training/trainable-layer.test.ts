import * as tf from "@tensorflow/tfjs"
import { expect, test } from "vitest"

import { applyLayer, startTensorBackend } from "../src/scan-analysis/weights"
import { applyTrainableLayer } from "./trainable-layer"

function calculateGradients(apply: typeof applyLayer, kernelSide: 1 | 3): number[] {
  const layer = { name: "layer", kernelSide, channelCount: 4, activation: "relu" } as const
  const shapes = [[2, 5, 6, 3], [kernelSide, kernelSide, 3, 4], [4]]
  const parameters = shapes.map((shape, seed) => tf.randomNormal(shape, 0, 1, "float32", seed + 1))
  const gradients = tf.grads((input, filter, bias) =>
    tf.sum(
      tf.square(apply(input as tf.Tensor4D, layer, { "layer/filter": filter, "layer/bias": bias })),
    ),
  )(parameters)
  return gradients.flatMap((gradient) => [...gradient.dataSync()])
}

test.each([1, 3] as const)(
  "matches the CPU backend's own gradients for kernelSide %i",
  async (kernelSide) => {
    await tf.setBackend("cpu")
    const expectedGradients = calculateGradients(applyLayer, kernelSide)
    await startTensorBackend()

    const gradients = calculateGradients(applyTrainableLayer, kernelSide)

    expect(gradients).toEqual(expectedGradients.map((value) => expect.closeTo(value, 2)))
  },
)
