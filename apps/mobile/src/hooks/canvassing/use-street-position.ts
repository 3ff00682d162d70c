import { usePreference } from "../sync/use-stored-value"

/** Where the canvasser stands. `step` is added to the house number after each door. */
export type StreetPosition = { streetAddress: string; houseNumber: string; step: number }

/** Null until a street is chosen. It survives a restart of the app. */
export function useStreetPosition(): [StreetPosition | null, (position: StreetPosition) => void] {
  const [position, setPosition] = usePreference<StreetPosition | null>("canvass.position", null)
  return [position, setPosition]
}
