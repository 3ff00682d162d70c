import type { ReactElement } from "react"
import { View } from "react-native"

import type { IconName } from "./icon"
import { IconButton } from "./icon-button"

/** The bottom padding that keeps a list's last row clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 88

type FloatingButtonProps = { accessibilityLabel: string; onPress: () => void; icon?: IconName }

export function FloatingButton({ icon = "plus", ...props }: FloatingButtonProps): ReactElement {
  return (
    <View className="absolute right-4 bottom-4">
      <IconButton variant="primary" icon={icon} className="shadow-lg shadow-black/25" {...props} />
    </View>
  )
}
