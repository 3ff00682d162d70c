import { reopenNoteSchema } from "@wythe/domain/qa"
import type { ReactElement } from "react"

import { useReopen } from "../../hooks/qa/use-qa-requests"
import { TextPromptSheet } from "./text-prompt-sheet"

type ReopenSheetProps = { recordId: string; isOpen: boolean; onClose: () => void }

export function ReopenSheet({ recordId, ...sheetProps }: ReopenSheetProps): ReactElement {
  const reopening = useReopen(recordId)
  return (
    <TextPromptSheet
      {...sheetProps}
      title="Reopen this record?"
      subtitle="The approvals and the signed report are kept."
      label="Reason (optional)"
      submitLabel="Reopen record"
      schema={reopenNoteSchema}
      onSubmit={(note) => reopening.mutateAsync({ note })}
    />
  )
}
