import { roundToSixteenth } from "@wythe/domain/measurements"
import {
  describeLimit,
  formatMeasurement,
  MEASUREMENT_RANGES,
  parseMeasurement,
  proposeResult,
  type QaMeasure,
} from "@wythe/domain/qa"
import type { ReactElement } from "react"
import { Platform, View } from "react-native"

import { Banner, FieldError, IconButton, Text, TextField } from "../ui"

// The number pads lack the slash, quotes and minus sign.
const KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "default"
const PLACEHOLDERS: Record<QaMeasure["unit"], string> = { in: `3/8"`, ft: `5' 4"`, "°F": "55°F" }

/** One press of the stepper: a sixteenth for a joint, an inch for a spacing, a degree. */
function getStepSize({ unit, limit }: QaMeasure): number {
  const bound = limit.max ?? limit.min ?? 0
  if (unit !== "in" || bound >= 12) return 1
  return bound < 1 ? 1 / 16 : 1 / 8
}

type MeasurementFieldProps = {
  measure: QaMeasure
  text: string
  onChangeText: (text: string) => void
}

/** A typed or stepped measurement, with how it compares with the limit. */
export function MeasurementField({
  measure,
  text,
  onChangeText,
}: MeasurementFieldProps): ReactElement {
  const parsed = text.trim() === "" ? undefined : parseMeasurement(text, measure)

  /** An empty field starts at the limit, so that a reading near it takes few presses. */
  function stepValue(direction: 1 | -1): void {
    const { min, max } = MEASUREMENT_RANGES[measure.unit]
    const value = parsed?.isValid
      ? roundToSixteenth(parsed.value + direction * getStepSize(measure))
      : ((direction === 1 ? measure.limit.max : measure.limit.min) ??
        measure.limit.min ??
        measure.limit.max ??
        0)
    onChangeText(formatMeasurement(Math.min(Math.max(value, min), max), measure))
  }

  return (
    <View className="gap-2">
      <Text variant="label">{measure.label}</Text>
      <View className="flex-row items-center gap-2">
        <IconButton
          variant="secondary"
          icon="minus"
          accessibilityLabel="Decrease"
          onPress={() => stepValue(-1)}
        />
        <TextField
          label={measure.label}
          isLabelHidden
          value={text}
          onChangeText={onChangeText}
          placeholder={`Like ${PLACEHOLDERS[measure.unit]}`}
          keyboardType={KEYBOARD_TYPE}
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          maxLength={30}
          className="flex-1"
        />
        <IconButton
          variant="secondary"
          icon="plus"
          accessibilityLabel="Increase"
          onPress={() => stepValue(1)}
        />
      </View>
      {parsed?.isValid === false && <FieldError message={parsed.message} />}
      {parsed?.isValid ? (
        <Comparison value={parsed.value} measure={measure} />
      ) : (
        <Banner icon={{ material: "ruler" }} title={`Allowed: ${describeLimit(measure)}`} />
      )}
    </View>
  )
}

function Comparison({ value, measure }: { value: number; measure: QaMeasure }): ReactElement {
  const isWithin = proposeResult(value, measure) === "pass"
  return (
    <Banner
      tone={isWithin ? "success" : "destructive"}
      title={`${formatMeasurement(value, measure)} is ${isWithin ? "within" : "outside"} the limit: ${describeLimit(measure)}`}
    />
  )
}
