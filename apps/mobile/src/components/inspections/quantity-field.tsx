import { QUANTITY_UNIT_LABELS, QUANTITY_UNITS, type QuantityUnit } from "@wythe/domain/conditions"
import type { FindingFields } from "@wythe/domain/inspections"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { playSelectionHaptic } from "../../services/haptics"
import { createOptions, FieldError, IconButton, SegmentedControl, Text, TextField } from "../ui"

const STEPS: Record<QuantityUnit, number> = { sqft: 5, ft: 1, each: 1 }
const UNIT_OPTIONS = createOptions(QUANTITY_UNITS, QUANTITY_UNIT_LABELS)

type Quantity = Pick<FindingFields, "quantity" | "quantityUnit">

type QuantityFieldProps = Quantity & {
  error?: string
  onChange: (changes: Partial<Quantity>) => void
}

/** Returns NaN, which the schema refuses, for text that is not a number. */
function parseQuantity(text: string): number | null {
  return text.trim() === "" ? null : Number(text.replace(/,(?=\d{3}\b)/g, ""))
}

export function QuantityField({
  quantity,
  quantityUnit,
  error,
  onChange,
}: QuantityFieldProps): ReactElement {
  // Text such as "2." has no numeric form, so it is shown for as long as it means `quantity`.
  const [typedText, setTypedText] = useState("")
  const text = Object.is(parseQuantity(typedText), quantity) ? typedText : String(quantity ?? "")

  function stepQuantity(direction: 1 | -1): void {
    playSelectionHaptic()
    const sum = Number(((quantity || 0) + direction * STEPS[quantityUnit ?? "each"]).toFixed(2))
    onChange({ quantity: sum > 0 ? sum : null })
  }

  return (
    <View className="gap-2">
      <Text variant="label">Quantity</Text>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="minus"
          accessibilityLabel="Decrease quantity"
          variant="secondary"
          className="size-14"
          disabled={quantity === null}
          onPress={() => stepQuantity(-1)}
        />
        <TextField
          label="Quantity"
          isLabelHidden
          placeholder="Optional"
          inputMode="decimal"
          suffix={quantityUnit ? QUANTITY_UNIT_LABELS[quantityUnit] : undefined}
          aria-invalid={Boolean(error)}
          value={text}
          className="flex-1"
          onChangeText={(nextText) => {
            setTypedText(nextText)
            onChange({ quantity: parseQuantity(nextText) })
          }}
        />
        <IconButton
          icon="plus"
          accessibilityLabel="Increase quantity"
          variant="secondary"
          className="size-14"
          onPress={() => stepQuantity(1)}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
      <SegmentedControl
        accessibilityLabel="Unit"
        options={UNIT_OPTIONS}
        value={quantityUnit}
        onChange={(unit) => onChange({ quantityUnit: unit })}
      />
    </View>
  )
}
