import type {
  ChoiceField,
  NumberField,
  Tool,
  ToolField,
  ToolInputs,
  ToolResult,
  ToolValues,
} from "./types"

export type ToolEvaluation = {
  fields: ToolField[]
  /** The message of each invalid field, by name. */
  errors: Record<string, string>
  /** Null while any field is invalid. */
  result: ToolResult | null
}

export function getFieldText(field: NumberField, inputs: ToolInputs): string {
  return inputs[field.name] ?? field.defaultText
}

/** A stored value that is no longer an option reads as the default. */
export function getFieldChoice<Value extends string | number>(
  field: ChoiceField<Value>,
  inputs: ToolInputs,
): Value {
  const option = field.options.find(({ value }) => String(value) === inputs[field.name])
  return option?.value ?? field.defaultValue
}

function createValues(inputs: ToolInputs): ToolValues {
  return {
    getChoice: (field) => getFieldChoice(field, inputs),
    getNumber(field) {
      const parsed = field.parse(getFieldText(field, inputs))
      if (!parsed.isValid) throw new Error(`Field ${field.name} is invalid: ${parsed.message}`)
      return parsed.value
    },
  }
}

export function evaluateTool(tool: Tool, inputs: ToolInputs): ToolEvaluation {
  const values = createValues(inputs)
  const fields = tool.listFields(values)
  const errors: Record<string, string> = {}
  for (const field of fields.filter((candidate) => candidate.kind === "number")) {
    const parsed = field.parse(getFieldText(field, inputs))
    if (!parsed.isValid) errors[field.name] = parsed.message
  }
  if (Object.keys(errors).length > 0) return { fields, errors, result: null }

  const conflict = tool.validate?.(values)
  if (conflict) return { fields, errors: { [conflict.field.name]: conflict.message }, result: null }
  return { fields, errors, result: tool.calculate(values) }
}
