/** Returns a value in [0, 1) that depends only on its integer arguments. */
export function hashIntegers(seed: number, first: number, second = 0): number {
  let hash =
    Math.imul(seed + 1, 0x9e3779b1) ^ Math.imul(first, 0x85ebca6b) ^ Math.imul(second, 0xc2b2ae35)
  hash = Math.imul(hash ^ (hash >>> 15), 0x2c1b3c6d)
  hash = Math.imul(hash ^ (hash >>> 13), 0x297a2d39)
  return (hash >>> 8) / 2 ** 24
}

export function interpolateValue(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction
}

/** Rises smoothly from 0 at `start` to 1 at `end`. */
export function smoothStep(start: number, end: number, value: number): number {
  const fraction = Math.min(Math.max((value - start) / (end - start), 0), 1)
  return fraction * fraction * (3 - 2 * fraction)
}

/** Value noise in [-0.5, 0.5], with features about `period` pixels wide. */
export function sampleNoise(seed: number, x: number, y: number, period: number): number {
  const column = Math.floor(x / period)
  const row = Math.floor(y / period)
  const fractionX = smoothStep(0, 1, x / period - column)
  const top = interpolateValue(
    hashIntegers(seed, column, row),
    hashIntegers(seed, column + 1, row),
    fractionX,
  )
  const bottom = interpolateValue(
    hashIntegers(seed, column, row + 1),
    hashIntegers(seed, column + 1, row + 1),
    fractionX,
  )
  return interpolateValue(top, bottom, smoothStep(0, 1, y / period - row)) - 0.5
}

/** Three octaves of noise, each rotated so that the lattice does not show. */
export function sampleFractalNoise(seed: number, x: number, y: number, period: number): number {
  return (
    sampleNoise(seed, 0.9 * x + 0.4 * y, 0.9 * y - 0.4 * x, period) +
    0.55 * sampleNoise(seed + 1, 0.6 * x - 0.8 * y, 0.6 * y + 0.8 * x, period / 2.7) +
    0.35 * sampleNoise(seed + 2, x, y, period / 7)
  )
}
