import { setStringAsync } from "expo-clipboard"

import { clipboardService } from "./clipboard"

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }))

test("writes the text to the system clipboard", async () => {
  jest.mocked(setStringAsync).mockResolvedValue(true)

  await clipboardService.copyText("Gate code 4471")

  expect(setStringAsync).toHaveBeenCalledWith("Gate code 4471")
})

test("rejects when the system refuses the write", async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false)

  await expect(clipboardService.copyText("Gate code 4471")).rejects.toThrow("returned false")
})
