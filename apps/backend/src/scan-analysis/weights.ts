import "@tensorflow/tfjs-backend-wasm"
import { readFile, writeFile } from "node:fs/promises"
import { join } from "node:path"

import * as tf from "@tensorflow/tfjs-core"

import type { Layer } from "./networks"

export type NetworkName = "crack" | "close-up"

export async function startTensorBackend(): Promise<void> {
  if (!(await tf.setBackend("wasm"))) throw new Error('tf.setBackend("wasm") failed')
}

/** Writes `<name>.bin`, the float32 values, and `<name>.json`, their names and shapes. */
export async function writeWeights(
  directory: string,
  name: NetworkName,
  weights: tf.NamedTensorMap,
): Promise<void> {
  const { data, specs } = await tf.io.encodeWeights(weights)
  await writeFile(join(directory, `${name}.bin`), new Uint8Array(data))
  await writeFile(join(directory, `${name}.json`), `${JSON.stringify(specs, null, 2)}\n`)
}

export async function readWeights(
  directory: string,
  name: NetworkName,
): Promise<tf.NamedTensorMap> {
  const data = new Uint8Array(await readFile(join(directory, `${name}.bin`)))
  const specsJson = await readFile(join(directory, `${name}.json`), "utf8")
  return tf.io.decodeWeights(data.buffer, JSON.parse(specsJson) as tf.io.WeightsManifestEntry[])
}

export function getLayerWeights(
  weights: tf.NamedTensorMap,
  layer: Layer,
): { filter: tf.Tensor4D; bias: tf.Tensor } {
  const filter = weights[`${layer.name}/filter`]
  const bias = weights[`${layer.name}/bias`]
  if (!filter || !bias) throw new Error(`weights has no filter and bias for layer ${layer.name}`)
  return { filter: filter as tf.Tensor4D, bias }
}

export function applyLayer(
  input: tf.Tensor4D,
  layer: Layer,
  weights: tf.NamedTensorMap,
): tf.Tensor4D {
  const { filter, bias } = getLayerWeights(weights, layer)
  return tf.fused.conv2d({
    x: input,
    filter,
    bias,
    strides: 1,
    pad: "same",
    activation: layer.activation,
  })
}
