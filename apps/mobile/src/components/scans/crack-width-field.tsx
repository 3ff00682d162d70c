import { classifyCrack } from "@wythe/domain/calculators"
import { type Severity, SEVERITY_LABELS } from "@wythe/domain/conditions"
import {
  formatFraction,
  formatInches,
  MILLIMETERS_PER_INCH,
  parseLength,
  type ParseResult,
} from "@wythe/domain/measurements"
import { MAX_CRACK_WIDTH_INCHES } from "@wythe/domain/scans"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { Banner, PillRow, TextField } from "../ui"

const WIDTH_OPTIONS = [1 / 32, 1 / 16, 1 / 8, 1 / 4, 1 / 2, 3 / 4].map((inches) => ({
  value: formatFraction(inches),
  label: formatInches(inches),
}))

type Measurement = { crackWidthInches: number | null; severity: Severity | null }
type CrackWidthFieldProps = Measurement & { onChange: (changes: Partial<Measurement>) => void }

function parseWidth(text: string): ParseResult {
  return parseLength(text, { defaultUnit: "in", maxInches: MAX_CRACK_WIDTH_INCHES })
}

/** A width only proposes a severity: movement and position matter too, so the inspector decides. */
export function CrackWidthField({
  crackWidthInches,
  severity,
  onChange,
}: CrackWidthFieldProps): ReactElement {
  const [text, setText] = useState(
    crackWidthInches === null ? "" : formatFraction(crackWidthInches),
  )
  const [isFocused, setIsFocused] = useState(false)
  const width = parseWidth(text)
  const proposal =
    crackWidthInches === null ? null : classifyCrack(crackWidthInches * MILLIMETERS_PER_INCH)

  function changeText(nextText: string): void {
    const nextWidth = parseWidth(nextText)
    setText(nextText)
    onChange({ crackWidthInches: nextWidth.isValid ? nextWidth.value : null })
  }

  return (
    <View className="gap-2">
      <TextField
        label="Crack width"
        placeholder="Optional, such as 3/16 or 5 mm"
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        autoCorrect={false}
        autoCapitalize="none"
        suffix={/[a-z"”]/i.test(text) ? undefined : "in."}
        value={text}
        error={width.isValid || isFocused || text.trim() === "" ? undefined : width.message}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      <View className="-mx-4">
        <PillRow
          accessibilityLabel="Common crack widths"
          options={WIDTH_OPTIONS}
          value={crackWidthInches === null ? null : formatFraction(crackWidthInches)}
          onChange={changeText}
        />
      </View>
      {proposal && (
        <Banner
          tone={proposal.severity === severity ? "neutral" : "info"}
          title={`This width suggests ${SEVERITY_LABELS[proposal.severity]}`}
          message={`${proposal.repair} Go one higher if it is moving.`}
          actionLabel={`Use ${SEVERITY_LABELS[proposal.severity]}`}
          onPress={
            proposal.severity === severity
              ? undefined
              : () => onChange({ severity: proposal.severity })
          }
        />
      )}
    </View>
  )
}
