export const QUANTITY_UNITS = ["sqft", "ft", "each"] as const
export type QuantityUnit = (typeof QUANTITY_UNITS)[number]

export const QUANTITY_UNIT_LABELS: Record<QuantityUnit, string> = {
  sqft: "sq ft",
  ft: "ft",
  each: "each",
}

export function formatQuantity(quantity: number, unit: QuantityUnit | null): string {
  const amount = quantity.toLocaleString("en-US", { maximumFractionDigits: 2 })
  return unit === null ? amount : `${amount} ${QUANTITY_UNIT_LABELS[unit]}`
}
