import { CELL_SIDE } from "../src/scan-analysis/networks"
import { forEachPixel, PixelLabel, type Sample } from "./sample"
import type { Target } from "./train-network"

const CRACK_WEIGHT = 3
/** How much more a confident false alarm counts than a cell that is already right. */
const HARD_NEGATIVE_WEIGHT = 2
const MIN_BOX_PROBABILITY = 0.3

function poolLabels(sample: Sample): Uint8Array {
  const columnCount = sample.width / CELL_SIDE
  const cellLabels = new Uint8Array(sample.labels.length / CELL_SIDE ** 2)
  forEachPixel(sample, (x, y, pixelIndex) => {
    const cellIndex = Math.floor(y / CELL_SIDE) * columnCount + Math.floor(x / CELL_SIDE)
    cellLabels[cellIndex] = Math.max(cellLabels[cellIndex] ?? 0, sample.labels[pixelIndex] ?? 0)
  })
  return cellLabels
}

/**
 * A box says only that a crack crosses it. Its most probable cells, enough for one line, are taken
 * as the crack. They are not when the network sees nothing there, since many boxes hold only stains.
 */
function selectBoxCrackCells(cellLabels: Uint8Array, probabilities: Float32Array): Set<number> {
  const getProbability = (cellIndex: number): number => probabilities[cellIndex] ?? 0
  const boxCells = [...cellLabels.keys()].filter(
    (cellIndex) => cellLabels[cellIndex] === PixelLabel.IN_BOX,
  )
  const bestCells = boxCells
    .sort((first, second) => getProbability(second) - getProbability(first))
    .slice(0, Math.round(2 * Math.sqrt(boxCells.length)))
  const probabilitySum = bestCells.reduce((sum, cellIndex) => sum + getProbability(cellIndex), 0)
  return new Set(probabilitySum > MIN_BOX_PROBABILITY * bestCells.length ? bestCells : [])
}

/** Returns one target for each cell of the sample, given what the network now predicts. */
export function createCrackTargets(sample: Sample, probabilities: Float32Array): Target[] {
  const columnCount = sample.width / CELL_SIDE
  const cellLabels = poolLabels(sample)
  const boxCrackCells = selectBoxCrackCells(cellLabels, probabilities)
  // Boxed photos also show cracks that nobody boxed.
  const backgroundWeight = cellLabels.includes(PixelLabel.IN_BOX) ? 0.25 : 1

  return Array.from(cellLabels, (label, cellIndex) => {
    if (label === PixelLabel.CRACK) return { value: 1, weight: CRACK_WEIGHT }
    if (boxCrackCells.has(cellIndex)) return { value: 1, weight: CRACK_WEIGHT / 2 }
    if (label === PixelLabel.IN_BOX) return { value: 0, weight: 0.1 }
    const isBesideCrack = [-1, 1, -columnCount, columnCount].some(
      (offset) => cellLabels[cellIndex + offset] === PixelLabel.CRACK,
    )
    if (isBesideCrack) return { value: 0, weight: 0.2 }
    return {
      value: 0,
      weight: backgroundWeight * (1 + HARD_NEGATIVE_WEIGHT * (probabilities[cellIndex] ?? 0)),
    }
  })
}
