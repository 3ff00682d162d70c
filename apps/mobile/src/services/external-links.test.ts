import { Linking, Platform } from "react-native"

import { externalLinks } from "./external-links"

const openUrl = jest.spyOn(Linking, "openURL")

beforeEach(() => openUrl.mockReset().mockResolvedValue(true))

test("opens the dialer with the E.164 number", async () => {
  await externalLinks.openDialer("+16105550142")

  expect(openUrl).toHaveBeenCalledWith("tel:+16105550142")
})

test("opens the platform's maps app with the encoded address", async () => {
  await externalLinks.openDirections("4 Oak St #2")

  const expectedPrefix = Platform.OS === "ios" ? "https://maps.apple.com/?daddr=" : "geo:0,0?q="
  expect(openUrl).toHaveBeenCalledWith(`${expectedPrefix}4%20Oak%20St%20%232`)
})

test("keeps an email address from adding mail headers", async () => {
  await externalLinks.openEmail("a@b.example?bcc=c")

  expect(openUrl).toHaveBeenCalledWith("mailto:a@b.example%3Fbcc%3Dc")
})

test("opens the app's page in the system settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue()

  await externalLinks.openSettings()

  expect(openSettings).toHaveBeenCalledTimes(1)
})

test("rejects when no app handles the link", async () => {
  openUrl.mockRejectedValue(new Error("Unable to open URL"))

  await expect(externalLinks.openDialer("+16105550142")).rejects.toThrow("Unable to open URL")
})
