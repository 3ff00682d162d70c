import { addAbortSignal, Readable, type Writable } from "node:stream"
import { finished, pipeline } from "node:stream/promises"

import { ZipFile } from "yazl"

import { attachments } from "../attachments/tables"
import { runInCompany } from "../db/company-context"
import type { Dependencies } from "../dependencies"
import { ensureReportPdf } from "../reports/pdf-service"
import { reports } from "../reports/tables"
import { getAttachmentArchivePath, getReportArchivePath } from "./archive-paths"
import { generateCsv } from "./csv"
import { exportTables } from "./export-tables"

type ArchiveEntry = { path: string; stream: Readable; compress: boolean }
type StoredFile = { path: string; getStorageKey: () => Promise<string> }

function listStoredFiles(dependencies: Dependencies, companyId: string): Promise<StoredFile[]> {
  return runInCompany(dependencies.database, companyId, async ({ transaction }) => {
    const { id, sourceType, address } = reports
    const reportRows = await transaction.select({ id, sourceType, address }).from(reports)
    const attachmentRows = await transaction.select().from(attachments)
    return [
      ...reportRows.map((report) => ({
        path: getReportArchivePath(report),
        getStorageKey: async () =>
          (await ensureReportPdf(dependencies, companyId, report.id)).pdfStorageKey,
      })),
      ...attachmentRows.map((attachment) => ({
        path: getAttachmentArchivePath(attachment),
        getStorageKey: async () => attachment.storageKey,
      })),
    ]
  })
}

/** Opens one entry at a time, so that no transaction or file stays open during a slow download. */
async function* generateEntries(
  dependencies: Dependencies,
  companyId: string,
): AsyncGenerator<ArchiveEntry> {
  const { database, logger, storage } = dependencies
  for (const { fileName, listRows } of exportTables) {
    const rows = await runInCompany(database, companyId, listRows)
    yield {
      path: fileName,
      stream: Readable.from(generateCsv(rows), { objectMode: false }),
      compress: true,
    }
  }

  // One unreadable file must not keep a company from taking the rest.
  const missingPaths: string[] = []
  for (const { path, getStorageKey } of await listStoredFiles(dependencies, companyId)) {
    try {
      yield { path, stream: await storage.openStream(await getStorageKey()), compress: false }
    } catch (error) {
      logger.warn({ error, companyId }, "export skipped an unreadable file")
      missingPaths.push(path)
    }
  }
  if (missingPaths.length > 0) {
    const text = ["These files could not be read and are not in this export:", ...missingPaths]
    yield {
      path: "missing-files.txt",
      stream: Readable.from(Buffer.from(text.join("\r\n"))),
      compress: true,
    }
  }
}

async function addEntries(
  zipFile: ZipFile,
  entries: AsyncIterable<ArchiveEntry>,
  signal: AbortSignal,
): Promise<void> {
  for await (const { path, stream, compress } of entries) {
    zipFile.addReadStream(stream, path, { compress })
    await finished(addAbortSignal(signal, stream))
  }
  zipFile.end()
}

/** Streams the company's records, reports and attachments to `destination` as one ZIP file. */
export async function writeCompanyArchive(
  dependencies: Dependencies,
  companyId: string,
  destination: Writable,
): Promise<void> {
  const zipFile = new ZipFile()
  const closeController = new AbortController()
  destination.once("close", () => closeController.abort())
  try {
    await Promise.all([
      pipeline(zipFile.outputStream, destination),
      addEntries(zipFile, generateEntries(dependencies, companyId), closeController.signal),
    ])
  } catch (error) {
    const isCanceledDownload = closeController.signal.aborted
    if (!isCanceledDownload) throw error
  }
}
