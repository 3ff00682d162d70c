import type { PhotoPicker } from "../../src/services/photo-picker-types"
import type { PickedFile } from "../../src/services/picked-file"

export function createPickedPhoto(overrides: Partial<PickedFile> = {}): PickedFile {
  const fileName = overrides.fileName ?? "chimney.jpg"
  return {
    uri: `file:///cache/${fileName}`,
    fileName,
    mimeType: "image/jpeg",
    byteCount: 2048,
    ...overrides,
  }
}

export class FakePhotoPicker implements PhotoPicker {
  /** What the next camera or library call returns. Empty means that the user cancels. */
  nextFiles: PickedFile[] = []
  /** What Android held back after it destroyed the activity, by targetId. */
  recoverableFiles = new Map<string, PickedFile[]>()
  isCameraGranted = true

  takePhoto: PhotoPicker["takePhoto"] = async () =>
    this.isCameraGranted
      ? { status: "granted", files: this.nextFiles.splice(0, 1) }
      : { status: "denied" }

  pickPhotos: PhotoPicker["pickPhotos"] = async () => this.nextFiles.splice(0)

  recoverPhotos: PhotoPicker["recoverPhotos"] = async (targetId) =>
    this.recoverableFiles.get(targetId)?.splice(0) ?? []
}
