import * as tf from "@tensorflow/tfjs"
import { expect, test } from "vitest"

import { runCrackNetwork } from "../src/scan-analysis/networks"
import { startTensorBackend } from "../src/scan-analysis/weights"
import { createCrackTargets } from "./crack-targets"
import { drawWall } from "./draw-wall"
import { createRandom } from "./random"
import { trainNetwork } from "./train-network"

await startTensorBackend()

async function trainOutputFilter(seed: number): Promise<number[]> {
  const random = createRandom(seed)
  let outputFilter: number[] = []
  await trainNetwork(
    {
      network: runCrackNetwork,
      createBatch: () => [drawWall(32, true, random)],
      createTargets: createCrackTargets,
    },
    {
      stepCount: 3,
      random,
      onCheckpoint: async (weights) => {
        outputFilter = [...(await weights["output/filter"].data())]
      },
    },
  )
  tf.disposeVariables()
  return outputFilter
}

test("trains equal weights from equal seeds", async () => {
  expect(await trainOutputFilter(1)).toEqual(await trainOutputFilter(1))
})

test("trains different weights from different seeds", async () => {
  expect(await trainOutputFilter(1)).not.toEqual(await trainOutputFilter(2))
})
