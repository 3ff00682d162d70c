import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location"

import { locationService } from "./location"

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 40, longitude: -75 } })),
  requestForegroundPermissionsAsync: jest.fn(),
}))

beforeEach(() => jest.clearAllMocks())

test("returns the position once permission is granted", async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true })

  expect(await locationService.getCurrentPosition()).toEqual({
    status: "granted",
    position: { lat: 40, lng: -75 },
  })
})

test("reads no position when permission is refused", async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false })

  expect(await locationService.getCurrentPosition()).toEqual({ status: "denied" })
  expect(getCurrentPositionAsync).not.toHaveBeenCalled()
})
