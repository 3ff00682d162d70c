export type Random = {
  /** Uniform in [min, max). */
  getUniform: (min?: number, max?: number) => number
  /** Uniform in the logarithm, for scales and widths. */
  getLogUniform: (min: number, max: number) => number
  getBoolean: (probability?: number) => boolean
  pickItem: <Item>(items: readonly Item[]) => Item
}

/** A linear congruential generator: equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1)
  const getUniform = (min = 0, max = 1): number => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0
    return min + ((max - min) * (state >>> 0)) / 2 ** 32
  }
  return {
    getUniform,
    getLogUniform: (min, max) => Math.exp(getUniform(Math.log(min), Math.log(max))),
    getBoolean: (probability = 0.5) => getUniform() < probability,
    pickItem: (items) => {
      const item = items[Math.floor(getUniform(0, items.length))]
      if (item === undefined) throw new Error("pickItem needs at least one item")
      return item
    },
  }
}
