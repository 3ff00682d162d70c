import * as tf from "@tensorflow/tfjs"

import type { Layer } from "../src/scan-analysis/networks"
import { getLayerWeights } from "../src/scan-analysis/weights"

function calculateFilterGradient(
  input: tf.Tensor4D,
  outputGradient: tf.Tensor4D,
  kernelSide: number,
): tf.Tensor4D {
  // With the batch and channel axes exchanged, the output gradient acts as one large filter.
  const margin = (kernelSide - 1) / 2
  const gradient = tf.conv2d(
    tf.transpose(input, [3, 1, 2, 0]),
    tf.transpose(outputGradient, [1, 2, 0, 3]),
    1,
    [
      [0, 0],
      [margin, margin],
      [margin, margin],
      [0, 0],
    ],
  )
  return tf.transpose(gradient, [1, 2, 0, 3])
}

function calculateInputGradient(filter: tf.Tensor4D, outputGradient: tf.Tensor4D): tf.Tensor4D {
  return tf.conv2d(
    outputGradient,
    tf.transpose(tf.reverse(filter, [0, 1]), [0, 1, 3, 2]),
    1,
    "same",
  )
}

/**
 * Computes what applyLayer does. The WebAssembly backend has no kernel for a filter's gradient, and
 * a slow one for the input's, so both are written as forward convolutions.
 */
export function applyTrainableLayer(
  input: tf.Tensor4D,
  layer: Layer,
  weights: tf.NamedTensorMap,
): tf.Tensor4D {
  const { filter, bias } = getLayerWeights(weights, layer)
  const { activation, kernelSide } = layer
  const convolve = tf.customGrad((...parameters) => {
    const save = parameters.at(-1) as tf.GradSaveFunc
    const output = tf.fused.conv2d({ x: input, filter, bias, strides: 1, pad: "same", activation })
    save([input, output])
    return {
      value: output,
      gradFunc: (gradient: tf.Tensor4D, saved: tf.Tensor[]) => {
        const [savedInput, savedOutput] = saved as [tf.Tensor4D, tf.Tensor4D]
        const linearGradient =
          activation === "relu" ? tf.mul<tf.Tensor4D>(gradient, tf.step(savedOutput)) : gradient
        return [
          calculateInputGradient(filter, linearGradient),
          calculateFilterGradient(savedInput, linearGradient, kernelSide),
          tf.sum(tf.reshape(linearGradient, [-1, layer.channelCount]), 0),
        ]
      },
    }
  })
  return convolve(input, filter, bias)
}
