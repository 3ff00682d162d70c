import type { PickedFile } from "./picked-file"

export type PhotoPickerOptions = {
  /** Identifies the record that receives the photos; see `recoverPhotos`. */
  targetId: string
  /** The most photos that the library picker accepts. Unlimited when absent. */
  selectionLimit?: number
}

export type CameraResult = { status: "granted"; files: PickedFile[] } | { status: "denied" }

/** Every method yields no files when the user cancels. */
export type PhotoPicker = {
  takePhoto: (options: PhotoPickerOptions) => Promise<CameraResult>
  /** The system's library picker runs outside the app and needs no permission. */
  pickPhotos: (options: PhotoPickerOptions) => Promise<PickedFile[]>
  /** Returns, once, the photos picked for `targetId` if Android destroyed the activity meanwhile. */
  recoverPhotos: (targetId: string) => Promise<PickedFile[]>
}
