import { getStringAsync, setStringAsync } from "expo-clipboard"

export type ClipboardService = {
  copyText: (text: string) => Promise<void>
  /** Resolves to an empty string when the clipboard holds no text or iOS denies the paste. */
  readText: () => Promise<string>
}

export const clipboardService: ClipboardService = {
  async copyText(text) {
    const isCopied = await setStringAsync(text)
    if (!isCopied) throw new Error("setStringAsync returned false")
  },
  readText: () => getStringAsync(),
}
