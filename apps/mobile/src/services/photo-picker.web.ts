import { launchCameraAsync } from "expo-image-picker"

import { documentPicker } from "./document-picker"
import type { PhotoPicker } from "./photo-picker-types"

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    const { assets } = await launchCameraAsync({ mediaTypes: ["images"] })
    const files = (assets ?? []).map((asset) => ({
      uri: asset.uri,
      fileName: asset.fileName ?? "photo.jpg",
      mimeType: asset.mimeType ?? "image/jpeg",
      byteCount: asset.fileSize ?? 0,
    }))
    return { status: "granted", files }
  },

  // expo-image-picker rejects a whole selection, without a file name, when one file is not an image.
  pickPhotos: ({ selectionLimit }) =>
    documentPicker.pickDocuments({ mimeTypes: ["image/*"], allowsMultiple: selectionLimit !== 1 }),

  recoverPhotos: () => Promise.resolve([]),
}
