import { buffer as readBuffer } from "node:stream/consumers"

import type { Locator } from "@playwright/test"
import { extractText } from "unpdf"

export type TestFile = { name: string; mimeType: string; buffer: Buffer }

/** Clicks `trigger` and answers the file chooser that it opens, with files or their paths. */
export async function pickFiles(trigger: Locator, files: TestFile[] | string[]): Promise<void> {
  const [fileChooser] = await Promise.all([
    trigger.page().waitForEvent("filechooser"),
    trigger.click(),
  ])
  await fileChooser.setFiles(files)
}

/** Clicks `trigger` and returns the download that it starts. */
export async function downloadFile(trigger: Locator): Promise<{ name: string; buffer: Buffer }> {
  const [download] = await Promise.all([trigger.page().waitForEvent("download"), trigger.click()])
  return {
    name: download.suggestedFilename(),
    buffer: await readBuffer(await download.createReadStream()),
  }
}

/** Returns the text of every page, with each run of whitespace as one space. */
export async function extractPdfText(pdf: Buffer): Promise<string> {
  const { text } = await extractText(new Uint8Array(pdf), { mergePages: true })
  return text.replace(/\s+/g, " ")
}
