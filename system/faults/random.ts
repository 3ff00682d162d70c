import fc from "fast-check"

/** A seeded source of choices. The seed fixes the choices; the timing of the network stays real. */
export function createRandom(seed: number) {
  const samples = fc.sample(fc.noBias(fc.nat(999_999)), { seed, numRuns: 200_003 })
  let index = 0
  const nextRatio = () => (samples[index++ % samples.length] ?? 0) / 1_000_000
  const nextInteger = (count: number) => Math.floor(nextRatio() * count)
  return {
    nextInteger,
    hasChance: (probability: number) => nextRatio() < probability,
    pickItem: <Item>(items: readonly Item[]): Item | undefined => items[nextInteger(items.length)],
  }
}

export type Random = ReturnType<typeof createRandom>
