import * as ImagePicker from "expo-image-picker"

import { photoPicker } from "./photo-picker"

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}))
jest.mock("expo-file-system", () => ({
  File: jest.fn(() => ({ name: "a1.jpeg", extension: ".jpeg", type: "image/jpeg", size: 900 })),
}))

const picker = jest.mocked(ImagePicker)
const CANCELED_RESULT = { canceled: true, assets: null }
const HEIC_RESULT = {
  canceled: false,
  assets: [
    { uri: "file:///cache/a1.jpeg", fileName: "IMG_7.heic", mimeType: "image/heic", fileSize: 400 },
  ],
}
const JPEG_FILE = {
  uri: "file:///cache/a1.jpeg",
  fileName: "IMG_7.jpeg",
  mimeType: "image/jpeg",
  byteCount: 900,
}

beforeEach(() => {
  jest.clearAllMocks()
  picker.launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT)
})

test("does not open the camera when its permission is refused", async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })

  const result = await photoPicker.takePhoto({ targetId: "finding-1" })

  expect(result).toEqual({ status: "denied" })
  expect(picker.launchCameraAsync).not.toHaveBeenCalled()
})

test("returns no files when the user closes the camera", async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true })
  picker.launchCameraAsync.mockResolvedValue(CANCELED_RESULT)

  const result = await photoPicker.takePhoto({ targetId: "finding-1" })

  expect(result).toEqual({ status: "granted", files: [] })
})

test("requests the options under which both platforms convert HEIC", async () => {
  await photoPicker.pickPhotos({ targetId: "finding-1" })

  const [options] = picker.launchImageLibraryAsync.mock.calls[0]
  expect(options.preferredAssetRepresentationMode).toBe("compatible")
  expect(options.quality).toBeLessThan(1)
})

test("describes the re-encoded file and not its HEIC source", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(HEIC_RESULT)

  const files = await photoPicker.pickPhotos({ targetId: "finding-1" })

  expect(files).toEqual([JPEG_FILE])
})

test("adds the extension to a source name that has none", async () => {
  const assets = [{ uri: JPEG_FILE.uri, fileName: "IMG_7" }]
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets })

  const files = await photoPicker.pickPhotos({ targetId: "finding-1" })

  expect(files).toEqual([JPEG_FILE])
})

test("recovers a pending result for the target that opened the picker", async () => {
  await photoPicker.pickPhotos({ targetId: "finding-1" })
  picker.getPendingResultAsync.mockResolvedValue(HEIC_RESULT)

  expect(await photoPicker.recoverPhotos("finding-1")).toEqual([JPEG_FILE])
})

test("leaves a pending result unread for another target", async () => {
  await photoPicker.pickPhotos({ targetId: "finding-1" })

  expect(await photoPicker.recoverPhotos("finding-2")).toEqual([])
  expect(picker.getPendingResultAsync).not.toHaveBeenCalled()
})
