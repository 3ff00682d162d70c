import type { ReactElement } from "react"
import { View } from "react-native"

import type { Plan } from "../../billing/billing-service"
import { ChoiceCard } from "../account/choice-card"
import { Badge, Text } from "../ui"

type PlanPickerProps = {
  plans: Plan[]
  currentCode: string | null
  selectedCode: string | undefined
  onSelect: (planCode: string) => void
}

export function PlanPicker({
  plans,
  currentCode,
  selectedCode,
  onSelect,
}: PlanPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Plans" className="gap-2 px-4">
      {plans.map(({ code, name, scanPhotoLimit, monthlyPrice }) => (
        <ChoiceCard
          key={code}
          title={name}
          description={`${scanPhotoLimit} photos per scan`}
          accessibilityLabel={`${name}, ${monthlyPrice} a month`}
          badge={code === currentCode && <Badge label="Current" />}
          trailing={
            <View className="items-end">
              <Text variant="title">{monthlyPrice}</Text>
              <Text variant="caption">a month</Text>
            </View>
          }
          isSelected={code === selectedCode}
          onSelect={() => onSelect(code)}
        />
      ))}
    </View>
  )
}
