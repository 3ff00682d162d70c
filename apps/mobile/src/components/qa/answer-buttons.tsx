import { QA_RESULT_LABELS, type QaItem, type QaResult } from "@wythe/domain/qa"
import { type ReactElement, useState } from "react"

import type { EditRequest } from "../../hooks/qa/use-qa-edits"
import { SegmentedControl } from "../ui"

const RESULT_OPTIONS = [
  { value: "pass", label: QA_RESULT_LABELS.pass, icon: "check", tone: "success" },
  { value: "fail", label: QA_RESULT_LABELS.fail, icon: "x", tone: "destructive" },
  { value: "na", label: QA_RESULT_LABELS.na, icon: "minus", tone: "neutral" },
] as const

type AnswerButtonsProps = {
  item: QaItem
  result: QaResult | null
  resultEditId: string | null
  disabled: boolean
  /** Resolves once `result` includes the answer, or the user was told that it is not saved. */
  onAnswer: (request: EditRequest) => Promise<void>
}

/** Pass, Fail and N/A. A tap shows in the next frame, without waiting for storage. */
export function AnswerButtons({
  item,
  result,
  resultEditId,
  disabled,
  onAnswer,
}: AnswerButtonsProps): ReactElement {
  // It names its item because the list reuses a row for other items.
  const [unsavedAnswer, setUnsavedAnswer] = useState<{ itemCode: string; value: QaResult }>()
  const shownResult = unsavedAnswer?.itemCode === item.code ? unsavedAnswer.value : result

  function answerItem(value: QaResult): void {
    if (value === shownResult) return
    const answer = { itemCode: item.code, value }
    setUnsavedAnswer(answer)
    void onAnswer({
      itemCode: item.code,
      change: { field: "result", value },
      replacedEditId: resultEditId,
    }).then(() => setUnsavedAnswer((current) => (current === answer ? undefined : current)))
  }

  return (
    <SegmentedControl
      variant="buttons"
      accessibilityLabel={`${item.code} ${item.text}`}
      options={RESULT_OPTIONS}
      value={shownResult}
      disabled={disabled}
      onChange={answerItem}
    />
  )
}
