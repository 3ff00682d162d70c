import { type Role, ROLE_DESCRIPTIONS, ROLE_LABELS } from "@wythe/domain/accounts"
import type { ReactElement } from "react"
import { View } from "react-native"

import { ChoiceCard } from "../account/choice-card"
import { Text } from "../ui"

const ROLE_ORDER: readonly Role[] = ["field", "admin", "reviewer"]

type RolePickerProps = { value: Role; onChange: (role: Role) => void; disabled?: boolean }

export function RolePicker({ value, onChange, disabled }: RolePickerProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="label">Role</Text>
      <View role="radiogroup" aria-label="Role" className="gap-2">
        {ROLE_ORDER.map((role) => (
          <ChoiceCard
            key={role}
            title={ROLE_LABELS[role]}
            description={ROLE_DESCRIPTIONS[role]}
            isSelected={role === value}
            disabled={disabled}
            onSelect={() => onChange(role)}
          />
        ))}
      </View>
    </View>
  )
}
