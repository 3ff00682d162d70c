import { mkdir } from "node:fs/promises"

import { Argument, Command } from "commander"
import { z } from "zod"

import { runEntryPoint } from "../src/run-entry-point"
import { SHIPPED_WEIGHTS_DIRECTORY } from "../src/scan-analysis/create-scan-analyzer"
import { runCloseUpNetwork, runCrackNetwork } from "../src/scan-analysis/networks"
import { type NetworkName, startTensorBackend, writeWeights } from "../src/scan-analysis/weights"
import { createCloseUpBatch } from "./close-up-samples"
import { type CrackSources, createCrackBatch, recordFalseAlarm } from "./crack-samples"
import { createCrackTargets } from "./crack-targets"
import { readPhotoLibrary } from "./photo-library"
import { createRandom } from "./random"
import { type TrainingOptions, trainNetwork } from "./train-network"

const optionsSchema = z.object({
  seed: z.coerce.number().int(),
  steps: z.coerce.number().int().positive().optional(),
  outputDirectory: z.string(),
})

async function trainCrackNetwork(
  dataDirectories: string[],
  options: TrainingOptions,
): Promise<void> {
  const maxSides = { cracked: [224, 144], soundWalls: [1024, 640, 384], scenes: [768] }
  const sources: CrackSources = {
    ...(await readPhotoLibrary(dataDirectories, maxSides)),
    falseAlarms: [],
  }
  await trainNetwork(
    {
      network: runCrackNetwork,
      createBatch: () => createCrackBatch(sources, options.random),
      createTargets: (sample, probabilities) => {
        recordFalseAlarm(sources, sample, probabilities)
        return createCrackTargets(sample, probabilities)
      },
    },
    options,
  )
}

async function trainCloseUpNetwork(
  dataDirectories: string[],
  options: TrainingOptions,
): Promise<void> {
  const library = await readPhotoLibrary(dataDirectories, {
    cracked: [88],
    soundWalls: [104],
    scenes: [128],
  })
  if (library.scenes.length === 0) {
    throw new Error(
      'the close-up network needs photos labelled "scene", and dataDirectories has none',
    )
  }
  await trainNetwork(
    {
      network: runCloseUpNetwork,
      createBatch: () => createCloseUpBatch(library, options.random),
      createTargets: ({ isCloseUp }) => [{ value: isCloseUp ? 1 : 0, weight: 1 }],
    },
    options,
  )
}

const TRAINERS = {
  crack: { train: trainCrackNetwork, defaultStepCount: 7000 },
  "close-up": { train: trainCloseUpNetwork, defaultStepCount: 6000 },
}

const command = new Command("train")
  .description("Trains one network of the scan analyzer from random weights")
  .addArgument(new Argument("<network>").choices(Object.keys(TRAINERS)))
  .argument("<data-directories...>", "directories that each hold a manifest.csv")
  .option("--seed <integer>", "seed of the initial weights and of the samples", "1")
  .option("--steps <count>", "optimizer steps (default: as for the shipped weights)")
  .option("--output-directory <path>", "where to write the weights", SHIPPED_WEIGHTS_DIRECTORY)
  .action(async (networkName: NetworkName, dataDirectories: string[], rawOptions: unknown) => {
    const { seed, steps, outputDirectory } = optionsSchema.parse(rawOptions)
    const { train, defaultStepCount } = TRAINERS[networkName]
    const stepCount = steps ?? defaultStepCount
    await startTensorBackend()
    await mkdir(outputDirectory, { recursive: true })
    await train(dataDirectories, {
      stepCount,
      random: createRandom(seed),
      onCheckpoint: async (weights, step, meanLoss) => {
        await writeWeights(outputDirectory, networkName, weights)
        console.log(`step ${step} of ${stepCount}: loss ${meanLoss.toFixed(4)}`)
      },
    })
  })

runEntryPoint(() => command.parseAsync())
