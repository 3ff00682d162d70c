import * as tf from "@tensorflow/tfjs-core"

import type { Raster } from "./raster"

/** The sides of an input must be multiples of this. */
export const INPUT_SIDE_MULTIPLE = 16
/** The crack network outputs one logit for each square cell of this many pixels a side. */
export const CELL_SIDE = 4
export const CLOSE_UP_INPUT_SIDE = 64

export type Layer = {
  name: string
  kernelSide: 1 | 3
  channelCount: number
  activation: "relu" | "linear"
}

/** Inference reads the layer's weights from a file; training creates them and tracks gradients. */
export type Convolve = (input: tf.Tensor4D, layer: Layer) => tf.Tensor4D

export type Network = (input: tf.Tensor4D, convolve: Convolve) => tf.Tensor4D

function defineLayer(name: string, kernelSide: 1 | 3, channelCount: number): Layer {
  return { name, kernelSide, channelCount, activation: "relu" }
}

const OUTPUT_LAYER: Layer = { name: "output", kernelSide: 1, channelCount: 1, activation: "linear" }

/** Moves each 2x2 block into the channels. Unlike pooling, it has a fast gradient on WebAssembly. */
function halveResolution(input: tf.Tensor4D): tf.Tensor4D {
  const [batchSize, height, width, channelCount] = input.shape
  const blocks = tf.reshape(input, [(batchSize * height) / 2, 2, width / 2, 2 * channelCount])
  const reordered = tf.transpose(blocks, [0, 2, 1, 3])
  return tf.reshape(reordered, [batchSize, height / 2, width / 2, 4 * channelCount])
}

/** The inverse of halveResolution. */
function doubleResolution(input: tf.Tensor4D): tf.Tensor4D {
  const [batchSize, height, width, channelCount] = input.shape
  const blocks = tf.reshape(input, [batchSize * height, width, 2, channelCount / 2])
  const reordered = tf.transpose(blocks, [0, 2, 1, 3])
  return tf.reshape(reordered, [batchSize, height * 2, width * 2, channelCount / 4])
}

function encodeFeatures(
  input: tf.Tensor4D,
  convolve: Convolve,
): Record<"stride4" | "stride8" | "stride16", tf.Tensor4D> {
  const addResidual = (features: tf.Tensor4D, name: string): tf.Tensor4D =>
    tf.add(features, convolve(features, defineLayer(name, 3, features.shape[3])))
  const downsample = (features: tf.Tensor4D, name: string, channelCount: number): tf.Tensor4D =>
    addResidual(convolve(halveResolution(features), defineLayer(name, 1, channelCount)), `${name}b`)

  const stride2 = convolve(halveResolution(input), defineLayer("down2", 3, 16))
  const stride4 = downsample(stride2, "down4", 24)
  const stride8 = downsample(stride4, "down8", 32)
  const stride16 = addResidual(downsample(stride8, "down16", 48), "down16c")
  return { stride4, stride8, stride16 }
}

/** A U-Net whose logits say, for each cell, whether a crack passes through it. */
export const runCrackNetwork: Network = (input, convolve) => {
  const upsample = (features: tf.Tensor4D, skip: tf.Tensor4D, name: string): tf.Tensor4D => {
    const channelCount = skip.shape[3]
    const enlarged = doubleResolution(convolve(features, defineLayer(name, 1, 4 * channelCount)))
    return convolve(tf.add(enlarged, skip), defineLayer(`${name}b`, 3, channelCount))
  }
  const { stride4, stride8, stride16 } = encodeFeatures(input, convolve)
  return convolve(upsample(upsample(stride16, stride8, "up8"), stride4, "up4"), OUTPUT_LAYER)
}

/** A classifier whose one logit for each image says whether it is a close-up of masonry. */
export const runCloseUpNetwork: Network = (input, convolve) => {
  const features = convolve(
    encodeFeatures(input, convolve).stride16,
    defineLayer("features", 1, 48),
  )
  return convolve(tf.mean<tf.Tensor4D>(features, [1, 2], true), OUTPUT_LAYER)
}

// The offset keeps sensor noise in deep shadow from dominating the logarithm.
const LOG_LEVELS = Float32Array.from({ length: 256 }, (_, level) => 2 * Math.log(level + 16))

/** Returns log intensities less their mean, so that exposure hardly changes the networks' input. */
export function createInputTensor(raster: Raster): tf.Tensor4D {
  const values = new Float32Array(raster.pixels.length)
  let sum = 0
  for (let index = 0; index < values.length; index++) {
    sum += values[index] = LOG_LEVELS[raster.pixels[index] ?? 0] ?? 0
  }
  const mean = sum / values.length
  for (let index = 0; index < values.length; index++) values[index] = (values[index] ?? 0) - mean
  return tf.tensor4d(values, [1, raster.height, raster.width, 3])
}
