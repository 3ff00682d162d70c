export type Option<Value extends string> = { value: Value; label: string }

/** The props of a control that selects one of several options. */
export type SelectionProps<Value extends string, OptionExtras = unknown> = {
  options: readonly (Option<Value> & OptionExtras)[]
  /** Null while nothing is selected. */
  value: Value | null
  onChange: (value: Value) => void
}

/** Builds options from a domain's value list and its label table. */
export function createOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }))
}
