import { openAuthSessionAsync } from "expo-web-browser"

import { browserService } from "./browser"

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }))

const PAGE_URL = "https://pay.invalid/buy"
const returnUrl = browserService.createReturnUrl("more/subscription")

test("resolves to the URL at which the page returned", async () => {
  const url = "wythe://more/subscription?receipt=abc"
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: "success", url })

  expect(await browserService.openPage(PAGE_URL, returnUrl)).toBe(url)
  expect(openAuthSessionAsync).toHaveBeenCalledWith(PAGE_URL, "wythe://more/subscription")
})

test.each(["cancel", "dismiss"])("resolves to null on the result %s", async (type) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type })

  expect(await browserService.openPage(PAGE_URL, returnUrl)).toBeNull()
})
