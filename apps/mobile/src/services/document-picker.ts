import { getDocumentAsync } from "expo-document-picker"

import type { PickedFile } from "./picked-file"
import { trackSystemScreen } from "./system-screen"

export type DocumentPickerOptions = { mimeTypes: string[]; allowsMultiple?: boolean }

export type DocumentPicker = {
  /** Resolves to an empty array when the user cancels. */
  pickDocuments: (options: DocumentPickerOptions) => Promise<PickedFile[]>
}

export const documentPicker: DocumentPicker = {
  async pickDocuments({ mimeTypes, allowsMultiple = false }) {
    // On the web, base64 defaults to true and reads each whole file into a string.
    const { assets } = await trackSystemScreen(() =>
      getDocumentAsync({
        type: mimeTypes,
        multiple: allowsMultiple,
        base64: false,
      }),
    )
    return (assets ?? []).map((asset) => ({
      uri: asset.uri,
      fileName: asset.name,
      mimeType: asset.mimeType || "application/octet-stream",
      byteCount: asset.size ?? 0,
    }))
  },
}
