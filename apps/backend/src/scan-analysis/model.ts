import * as tf from "@tensorflow/tfjs-core"

import type { Grid } from "./grid"
import {
  CELL_SIDE,
  CLOSE_UP_INPUT_SIDE,
  createInputTensor,
  INPUT_SIDE_MULTIPLE,
  type Network,
  runCloseUpNetwork,
  runCrackNetwork,
} from "./networks"
import { openRaster, type Raster, renderRaster, resizeRaster } from "./raster"
import { applyLayer, readWeights, startTensorBackend } from "./weights"

export type ScanModel = { crackWeights: tf.NamedTensorMap; closeUpWeights: tf.NamedTensorMap }

export async function loadScanModel(weightsDirectory: string): Promise<ScanModel> {
  await startTensorBackend()
  return {
    crackWeights: await readWeights(weightsDirectory, "crack"),
    closeUpWeights: await readWeights(weightsDirectory, "close-up"),
  }
}

function predictProbabilities(
  network: Network,
  weights: tf.NamedTensorMap,
  raster: Raster,
): Float32Array {
  return tf.tidy(() => {
    const logits = network(createInputTensor(raster), (input, layer) =>
      applyLayer(input, layer, weights),
    )
    return Float32Array.from(tf.sigmoid(logits).dataSync())
  })
}

export async function predictCloseUpProbability(model: ScanModel, photo: Raster): Promise<number> {
  const thumbnail = await renderRaster(
    openRaster(photo).resize(CLOSE_UP_INPUT_SIDE, CLOSE_UP_INPUT_SIDE, { fit: "cover" }),
  )
  return predictProbabilities(runCloseUpNetwork, model.closeUpWeights, thumbnail)[0] ?? 0
}

/** Returns each cell's probability of a crack, with the photo's longer side resized to longSide. */
export async function predictCrackGrid(
  model: ScanModel,
  photo: Raster,
  longSide: number,
): Promise<Grid> {
  const scale = longSide / Math.max(photo.width, photo.height)
  const scaleSide = (side: number): number =>
    Math.max(1, Math.round((side * scale) / INPUT_SIDE_MULTIPLE)) * INPUT_SIDE_MULTIPLE
  const input = await resizeRaster(photo, scaleSide(photo.width), scaleSide(photo.height))
  return {
    columnCount: input.width / CELL_SIDE,
    rowCount: input.height / CELL_SIDE,
    values: predictProbabilities(runCrackNetwork, model.crackWeights, input),
  }
}
