import { File } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { Share } from "react-native"

import { sharingService } from "./sharing"
import { isSystemScreenOpen, reportAppTouch } from "./system-screen"

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))

const REPORT = {
  url: "https://wythe.example/files/1",
  fileName: "Report.pdf",
  mimeType: "application/pdf",
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.calls[0][0])
}

beforeEach(() => {
  jest.clearAllMocks()
  jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, file) => file)
})

test("shares a downloaded file under its name and MIME type", async () => {
  await sharingService.shareRemoteFile(REPORT)

  expect(File.downloadFileAsync).toHaveBeenCalledWith(REPORT.url, expect.any(File))
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/Report\.pdf$/),
    expect.objectContaining({ mimeType: "application/pdf" }),
  )
})

test("keeps a file name with path separators inside the share directory", async () => {
  await sharingService.shareRemoteFile({ ...REPORT, fileName: "../1/2.pdf" })

  expect(getSharedFile().uri).toMatch(/\/shared\/\.\.-1-2\.pdf$/)
})

test("replaces the brackets that Android refuses in a file URI", async () => {
  await sharingService.shareRemoteFile({ ...REPORT, fileName: "invoice[1].pdf" })

  expect(getSharedFile().uri).toMatch(/\/invoice-1-\.pdf$/)
})

test("opens no share sheet when the download fails", async () => {
  jest.mocked(File.downloadFileAsync).mockRejectedValue(new Error("status 403"))

  await expect(sharingService.shareRemoteFile(REPORT)).rejects.toThrow("status 403")
  expect(shareAsync).not.toHaveBeenCalled()
})

test("shares text as a file with that content", async () => {
  await sharingService.shareTextFile({
    text: "name,phone",
    fileName: "rows.csv",
    mimeType: "text/csv",
  })

  expect(await getSharedFile().text()).toBe("name,phone")
})

test("passes plain text to the system share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" })

  await sharingService.shareText("https://wythe.example/quote")

  expect(share).toHaveBeenCalledWith({ message: "https://wythe.example/quote" })
})

test("a share sheet that never reports its result counts as closed once the app is touched", async () => {
  jest.spyOn(Share, "share").mockReturnValue(new Promise(() => {}))
  const outcome = sharingService.shareText("Join Wythe")

  reportAppTouch()

  await outcome
  expect(isSystemScreenOpen()).toBe(false)
})
