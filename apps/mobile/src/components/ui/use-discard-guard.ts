import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useRef } from "react"

import { type ConfirmOptions, useConfirm } from "./confirm-dialog"

export const DISCARD_CONFIRMATION: ConfirmOptions = {
  title: "Discard your changes?",
  message: "What you typed here hasn’t been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true,
}

/**
 * Asks before the screen is left while `hasUnsavedChanges` is true. After a successful save, call
 * the returned `allowLeaving` and then navigate.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): { allowLeaving: () => void } {
  const navigation = useNavigation()
  const confirm = useConfirm()
  const isLeavingAllowedRef = useRef(false)

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action)
      return
    }
    void confirm(DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action)
    })
  })

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true
    },
  }
}
