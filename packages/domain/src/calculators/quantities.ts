export const SQUARE_INCHES_PER_SQUARE_FOOT = 144
export const CUBIC_INCHES_PER_CUBIC_FOOT = 1728
export const CUBIC_FEET_PER_CUBIC_YARD = 27

/** The mixed volume of an 80 lb bag of premixed mortar or grout. */
export const BAG_YIELD_CUBIC_FEET = 0.66

/** Rounds up to `decimalCount` decimals. Floating-point error never adds a unit. */
export function roundUp(value: number, decimalCount = 0): number {
  const scale = 10 ** decimalCount
  return Math.ceil(Number((value * scale).toPrecision(12))) / scale
}

export function addWaste(quantity: number, wastePercent: number): number {
  return quantity * (1 + wastePercent / 100)
}

/** Returns square feet. `length` and `height` are in inches. */
export function calculateArea(length: number, height: number): number {
  return (length * height) / SQUARE_INCHES_PER_SQUARE_FOOT
}

/** Returns, for example, "1,269" or "9.8". */
export function formatNumber(value: number, maximumFractionDigits = 0): string {
  return value.toLocaleString("en-US", { maximumFractionDigits })
}
