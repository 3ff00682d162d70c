import { useMutation } from "@tanstack/react-query"
import {
  IMPORT_TOO_LARGE_MESSAGE,
  type ImportField,
  MAX_IMPORT_BYTE_COUNT,
} from "@wythe/domain/lead-imports"
import { useState } from "react"

import { UserFacingError } from "../../api/errors"
import type { Schemas } from "../../api/types"
import { useServices } from "../../services/context"
import { playSuccessHaptic } from "../../services/haptics"
import type { PickedFile } from "../../services/picked-file"
import { useSyncEngine } from "../sync/use-sync-engine"

export type ImportReport = Schemas["ImportReport"]

type FileState = { file: PickedFile; report: ImportReport; columnMapping: ImportField[] }

export type ImportState =
  | { step: "file" }
  | ({ step: "columns" | "report" } & FileState)
  /** Every attempt to import one preview sends its key, so a retry returns the first report. */
  | ({ step: "preview"; idempotencyKey: string } & FileState)

export type LeadImport = {
  state: ImportState
  error: Error | null
  isBusy: boolean
  /** The share of the file that the current request has sent. */
  sentRatio: number
  /** Picks a file, previews it or imports it, whichever the step leads to. */
  goForward: () => void
  goBack: () => void
  setField: (columnIndex: number, field: ImportField) => void
}

// Android reports a .csv file under several types. The server explains any file that it cannot read.
const PICKABLE_MIME_TYPES = ["*/*"]

export function useLeadImport(): LeadImport {
  const { uploadFile } = useSyncEngine()
  const { documentPicker, createIdempotencyKey } = useServices()
  const [state, setState] = useState<ImportState>({ step: "file" })
  const [sentRatio, setSentRatio] = useState(0)

  async function sendFile(
    file: PickedFile,
    fields: Record<string, string>,
    headers?: Record<string, string>,
  ): Promise<ImportReport> {
    setSentRatio(0)
    const upload = { path: "/api/lead-imports", file, fields, onProgress: setSentRatio }
    return (await uploadFile(upload, { headers })) as ImportReport
  }

  async function pickFile(): Promise<ImportState> {
    const [file] = await documentPicker.pickDocuments({ mimeTypes: PICKABLE_MIME_TYPES })
    if (!file) return { step: "file" }
    if (file.byteCount > MAX_IMPORT_BYTE_COUNT) throw new UserFacingError(IMPORT_TOO_LARGE_MESSAGE)
    const report = await sendFile(file, { dryRun: "true" })
    return {
      step: "columns",
      file,
      report,
      columnMapping: report.columns.map(({ field }) => field),
    }
  }

  async function previewFile({ file, report, columnMapping }: FileState): Promise<ImportState> {
    const isReportCurrent = report.columns.every(
      ({ field }, index) => field === columnMapping[index],
    )
    const fields = { dryRun: "true", columnMapping: JSON.stringify(columnMapping) }
    return {
      step: "preview",
      file,
      columnMapping,
      report: isReportCurrent ? report : await sendFile(file, fields),
      idempotencyKey: createIdempotencyKey(),
    }
  }

  async function importFile(
    { file, columnMapping }: FileState,
    idempotencyKey: string,
  ): Promise<ImportState> {
    const fields = { columnMapping: JSON.stringify(columnMapping) }
    const report = await sendFile(file, fields, { "Idempotency-Key": idempotencyKey })
    playSuccessHaptic()
    return { step: "report", file, columnMapping, report }
  }

  const transition = useMutation({
    mutationFn(currentState: ImportState) {
      if (currentState.step === "columns") return previewFile(currentState)
      if (currentState.step === "preview")
        return importFile(currentState, currentState.idempotencyKey)
      return pickFile()
    },
    onSuccess: (nextState) => setState(nextState),
  })

  return {
    state,
    error: transition.error,
    isBusy: transition.isPending,
    sentRatio,
    goForward: () => transition.mutate(state),
    goBack() {
      if (transition.isPending) return
      transition.reset()
      setState(state.step === "preview" ? { ...state, step: "columns" } : { step: "file" })
    },
    setField(columnIndex, field) {
      if (state.step !== "columns") return
      const columnMapping = state.columnMapping.map((current, index) =>
        index === columnIndex ? field : current,
      )
      setState({ ...state, columnMapping })
    },
  }
}
