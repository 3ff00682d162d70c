import { type FindingFields, findingFieldsSchema } from "@wythe/domain/inspections"
import { useCallback, useLayoutEffect, useRef, useState } from "react"

import { getErrorMessage } from "../../api/errors"

type FieldErrors = Partial<Record<string, string>>

export type FindingEditor<Fields = FindingFields> = {
  fields: Fields
  fieldErrors: FieldErrors
  saveError: string | null
  /** Applies `changes` and saves. With no changes it retries the save. */
  editFields: (changes: Partial<Fields>) => void
}

function getFieldErrors(fields: FindingFields): FieldErrors {
  const issues = findingFieldsSchema.safeParse(fields).error?.issues ?? []
  return Object.fromEntries(issues.map((issue) => [issue.path[0], issue.message]))
}

/** Saves a finding as it is edited. An invalid field keeps its last saved value until it is corrected. */
export function useFindingEditor<Fields extends FindingFields>(
  finding: Fields,
  saveFindings: (findings: [Fields]) => Promise<unknown>,
): FindingEditor<Fields> {
  // Kept over the stored finding, which arrives later and trimmed, so that typing is never reset.
  const [edits, setEdits] = useState<Partial<Fields>>({})
  const [saveError, setSaveError] = useState<string | null>(null)
  const fields = { ...finding, ...edits }

  // Read through a ref, so that `editFields` is stable and an edit renders only its own field.
  const latest = useRef({ finding, edits, saveFindings })
  useLayoutEffect(() => {
    latest.current = { finding, edits, saveFindings }
  })

  const editFields = useCallback((changes: Partial<Fields>): void => {
    const { finding: savedFinding, edits: previousEdits, saveFindings: save } = latest.current
    const nextEdits = { ...previousEdits, ...changes }
    setEdits(nextEdits)

    const errors = getFieldErrors({ ...savedFinding, ...nextEdits })
    const validEdits = Object.fromEntries(
      Object.entries(nextEdits).filter(([name]) => !errors[name]),
    )
    save([{ ...savedFinding, ...validEdits }]).then(
      () => setSaveError(null),
      (error: unknown) => setSaveError(getErrorMessage(error)),
    )
  }, [])

  return { fields, fieldErrors: getFieldErrors(fields), saveError, editFields }
}
