import { clipboardService } from "./clipboard"
import type { SharingService } from "./sharing-types"

// The browser reads the blob after the click returns.
const OBJECT_URL_LIFETIME_MS = 60_000

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement("a")
  link.href = URL.createObjectURL(blob)
  link.download = fileName
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS)
}

export const sharingService: SharingService = {
  async shareRemoteFile({ url, fileName }) {
    const response = await fetch(url)
    if (!response.ok)
      throw new Error(`Download of ${fileName} failed with status ${response.status}`)
    downloadBlob(await response.blob(), fileName)
  },

  async shareTextFile({ text, fileName, mimeType }) {
    downloadBlob(new Blob([text], { type: mimeType }), fileName)
  },

  async shareText(text) {
    if (typeof navigator.share !== "function") {
      await clipboardService.copyText(text)
      return "copied"
    }
    try {
      await navigator.share({ text })
    } catch (error) {
      const isCanceled = error instanceof DOMException && error.name === "AbortError"
      if (!isCanceled) throw error
    }
    return "shared"
  },
}
