import {
  SEVERITIES,
  type Severity,
  SEVERITY_LABELS,
  SEVERITY_MEANINGS,
} from "@wythe/domain/conditions"
import type { ReactElement } from "react"
import { View } from "react-native"

import { SEVERITY_STYLES } from "../reports/severity-badges"
import { SegmentedControl, Text } from "../ui"

const OPTIONS = [...SEVERITIES]
  .reverse()
  .map((value) => ({ value, label: SEVERITY_LABELS[value], tone: SEVERITY_STYLES[value].tone }))

type SeverityFieldProps = { value: Severity | null; onChange: (severity: Severity) => void }

export function SeverityField({ value, onChange }: SeverityFieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="label">Severity</Text>
      <SegmentedControl
        variant="buttons"
        accessibilityLabel="Severity"
        options={OPTIONS}
        value={value}
        onChange={onChange}
      />
      {value && <Text variant="secondary">{SEVERITY_MEANINGS[value]}</Text>}
    </View>
  )
}
