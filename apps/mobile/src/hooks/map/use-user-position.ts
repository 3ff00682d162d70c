import type { Coordinates } from "@wythe/domain/addresses"
import { useState } from "react"
import { Platform } from "react-native"

import { useConfirm, useToast } from "../../components/ui"
import { useServices } from "../../services/context"

type UserPosition = {
  userPosition: Coordinates | null
  isLocating: boolean
  locateUser: () => void
}

const DENIED_MESSAGE = "Wythe uses your location only to center the map. The map works without it."

/** Reads the device's position once per call of `locateUser`. It is never stored or sent. */
export function useUserPosition(onLocated: (position: Coordinates) => void): UserPosition {
  const { location, externalLinks } = useServices()
  const confirm = useConfirm()
  const showToast = useToast()
  const [userPosition, setUserPosition] = useState<Coordinates | null>(null)
  const [isLocating, setIsLocating] = useState(false)

  async function explainDenial(): Promise<void> {
    if (Platform.OS === "web")
      return showToast({
        message: "Allow location for this site in your browser to center the map.",
      })
    if (
      await confirm({
        title: "Location is off",
        message: DENIED_MESSAGE,
        confirmLabel: "Open Settings",
        cancelLabel: "Not now",
      })
    )
      await externalLinks.openSettings()
  }

  async function readPosition(): Promise<void> {
    const result = await location.getCurrentPosition()
    if (result.status === "denied") return explainDenial()
    setUserPosition(result.position)
    onLocated(result.position)
  }

  function locateUser(): void {
    setIsLocating(true)
    readPosition()
      .catch(() =>
        showToast({
          message: "Couldn’t find where you are. Check that location is on.",
          isError: true,
        }),
      )
      .finally(() => setIsLocating(false))
  }

  return { userPosition, isLocating, locateUser }
}
