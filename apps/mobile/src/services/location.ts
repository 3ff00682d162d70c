import type { Coordinates } from "@wythe/domain/addresses"
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location"

export type LocationResult = { status: "granted"; position: Coordinates } | { status: "denied" }

export type LocationService = {
  /** Asks for permission on first use. Rejects when the device has no fix, or location is switched off. */
  getCurrentPosition: () => Promise<LocationResult>
}

export const locationService: LocationService = {
  async getCurrentPosition() {
    const { granted } = await requestForegroundPermissionsAsync()
    if (!granted) return { status: "denied" }
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High })
    return { status: "granted", position: { lat: coords.latitude, lng: coords.longitude } }
  },
}
