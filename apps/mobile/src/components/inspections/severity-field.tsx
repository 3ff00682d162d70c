import {
  SEVERITIES,
  type Severity,
  SEVERITY_LABELS,
  SEVERITY_MEANINGS,
} from "@wythe/domain/conditions"
import type { ReactElement } from "react"
import { View } from "react-native"

import { playSelectionHaptic } from "../../services/haptics"
import { SEVERITY_STYLES } from "../reports/severity-badges"
import { cn, PressableScale, Text, TONE_STYLES } from "../ui"

const ASCENDING_SEVERITIES = [...SEVERITIES].reverse()

type SeverityFieldProps = { value: Severity | null; onChange: (severity: Severity) => void }

/** Each button is as wide as its label needs: "Moderate" does not fit a quarter of a small phone. */
export function SeverityField({ value, onChange }: SeverityFieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="label">Severity</Text>
      <View role="radiogroup" aria-label="Severity" className="flex-row flex-wrap gap-1.5">
        {ASCENDING_SEVERITIES.map((severity) => {
          const isSelected = severity === value
          return (
            <PressableScale
              key={severity}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                playSelectionHaptic()
                onChange(severity)
              }}
              className={cn(
                "min-h-14 min-w-12 grow items-center justify-center rounded-lg px-2",
                isSelected ? TONE_STYLES[SEVERITY_STYLES[severity].tone].solidClass : "bg-muted",
              )}
            >
              <Text variant="strong" color={isSelected ? "primary-foreground" : "muted-foreground"}>
                {SEVERITY_LABELS[severity]}
              </Text>
            </PressableScale>
          )
        })}
      </View>
      {value && <Text variant="secondary">{SEVERITY_MEANINGS[value]}</Text>}
    </View>
  )
}
