import { File, UploadType } from "expo-file-system"

import type { Uploader } from "./sync-types"

export const uploader: Uploader = {
  async upload({ url, headers, fields, file, signal, onProgress }) {
    const response = await new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      mimeType: file.mimeType,
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / Math.max(totalBytes, 1)),
    })
    return { status: response.status, headers: new Headers(response.headers), body: response.body }
  },
}
