import fc from "fast-check"

export type JsonSchema = {
  $ref?: string
  type?: string
  format?: string
  pattern?: string
  const?: unknown
  enum?: unknown[]
  anyOf?: JsonSchema[]
  oneOf?: JsonSchema[]
  properties?: Record<string, JsonSchema>
  required?: string[]
  items?: JsonSchema
  minItems?: number
  maxItems?: number
  minimum?: number
  maximum?: number
}

export type GeneratorOptions = {
  schemas: Record<string, JsonSchema>
  /** Gives the value of each id field. */
  getIdArbitrary: (fieldName: string) => fc.Arbitrary<string>
  /** Mixes in values of the wrong type, size or content. */
  isHostile: boolean
}

// No value is a URL, so that no generated setting makes the server call out.
const PLAUSIBLE_TEXT_BY_FIELD_PATTERN: [RegExp, string][] = [
  [/email/i, "rachel@example.com"],
  [/phone|number/i, "610 555 0123"],
  [/address/i, "77 Elm Street, Media, PA 19063"],
  [/itemCode|^code$/, "II-14"],
  [/^signature$/, "M20 200L300 40"],
  [/timeZone/, "America/Chicago"],
]

const HOSTILE_TEXTS = [
  "",
  " ",
  "\0",
  "a\0b",
  "\ud800",
  "'; drop table leads; --",
  "100%_\\",
  "<script>alert(1)</script>",
  "=1+1",
  "a\r\nb: c",
  "../../x",
  "__proto__",
  "constructor",
  "(((",
  "🧱".repeat(40),
  "x".repeat(60_000),
  "0000-00-00",
  "9999-12-31",
]
const HOSTILE_VALUES = [
  ...HOSTILE_TEXTS,
  0,
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  -1e308,
  true,
  null,
  [],
  {},
  [[[[[[[[]]]]]]]],
  ["a", "b"],
]

function createStringArbitrary(
  schema: JsonSchema,
  fieldName: string,
  options: GeneratorOptions,
): fc.Arbitrary<string> {
  if (schema.format === "uuid" || /^id$|Ids?$/.test(fieldName))
    return options.getIdArbitrary(fieldName)
  if (schema.format === "date") return fc.constant("2027-03-01")
  if (schema.format === "date-time") return fc.constant("2027-03-01T12:00:00Z")
  const plausibleText = PLAUSIBLE_TEXT_BY_FIELD_PATTERN.find(([pattern]) =>
    pattern.test(fieldName),
  )?.[1]
  if (plausibleText) return fc.constant(plausibleText)
  return schema.pattern
    ? fc.stringMatching(new RegExp(schema.pattern))
    : fc.constant("Chimney repair")
}

function createValidArbitrary(
  schema: JsonSchema,
  fieldName: string,
  options: GeneratorOptions,
): fc.Arbitrary<unknown> {
  if (schema.$ref)
    return createArbitrary(
      options.schemas[schema.$ref.replace(/.*\//, "")] ?? {},
      fieldName,
      options,
    )
  if (schema.const !== undefined) return fc.constant(schema.const)
  if (schema.enum) return fc.constantFrom(...schema.enum)
  const alternatives = schema.anyOf ?? schema.oneOf
  if (alternatives)
    return fc.oneof(
      ...alternatives.map((alternative) => createArbitrary(alternative, fieldName, options)),
    )

  switch (schema.type) {
    case "object": {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
        name,
        createArbitrary(field, name, options),
      ])
      return fc.record(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      })
    }
    case "array": {
      const minLength = schema.minItems ?? 0
      return fc.array(createArbitrary(schema.items ?? {}, fieldName, options), {
        minLength,
        maxLength: Math.min(minLength + 2, schema.maxItems ?? Infinity),
      })
    }
    case "integer":
    case "number":
      return fc.constantFrom(schema.minimum ?? 1, schema.maximum ?? 1, 1)
    case "boolean":
      return fc.boolean()
    case "string":
      return createStringArbitrary(schema, fieldName, options)
    default:
      return fc.constant(null)
  }
}

/** Generates values for the JSON Schema of the field `fieldName`. */
export function createArbitrary(
  schema: JsonSchema,
  fieldName: string,
  options: GeneratorOptions,
): fc.Arbitrary<unknown> {
  const validArbitrary = createValidArbitrary(schema, fieldName, options)
  if (!options.isHostile) return validArbitrary
  // Most text fields accept hostile text and pass it on to the database, so it is tried more often.
  return fc.oneof(
    { arbitrary: validArbitrary, weight: 12 },
    { arbitrary: fc.constantFrom(...HOSTILE_TEXTS), weight: schema.type === "string" ? 4 : 0 },
    { arbitrary: fc.constantFrom<unknown>(...HOSTILE_VALUES), weight: 1 },
  )
}
