import { calculateQaProgress, listItemsWithResult, type QaSection } from "@wythe/domain/qa"
import type { ReactElement } from "react"
import { View } from "react-native"

import { createEditRequest, useSaveEdits } from "../../hooks/qa/use-qa-edits"
import type { QaWorkspace } from "../../hooks/qa/use-qa-workspace"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import type { NewQaEdit } from "../../sync/operations/qa"
import { Button, formatCount, Icon, Text, useToast } from "../ui"

type ChecklistSectionHeadingProps = {
  workspace: QaWorkspace
  section: QaSection
  /** A search shows only some items of the section, so it offers no action on all of them. */
  isComplete: boolean
}

export function ChecklistSectionHeading({
  workspace,
  section,
  isComplete,
}: ChecklistSectionHeadingProps): ReactElement {
  const { record, responses, canEdit } = workspace
  const saveEdits = useSaveEdits(record.id)
  const showToast = useToast()
  const showError = useErrorToast()
  const { answeredCount, itemCount } = calculateQaProgress(section.items, responses)

  function undoEdits(edits: NewQaEdit[]): void {
    const change = { field: "result", value: null } as const
    saveEdits(edits.map(({ id, itemCode }) => ({ itemCode, change, replacedEditId: id }))).catch(
      showError,
    )
  }

  async function markNotApplicable(): Promise<void> {
    const edits = await saveEdits(
      listItemsWithResult(section.items, responses, null).map(({ code }) =>
        createEditRequest(responses, code, { field: "result", value: "na" }),
      ),
    )
    showToast({
      message: `${formatCount(edits.length, "item")} marked N/A`,
      action: { label: "Undo", onPress: () => undoEdits(edits) },
    })
  }

  return (
    <View className="px-4">
      <View className="-mb-2 min-h-12 flex-row items-center justify-between gap-3">
        <Text variant="overline" headingLevel={2} className="shrink">
          {section.title} · {answeredCount} of {itemCount}
        </Text>
        {canEdit && isComplete && answeredCount < itemCount && (
          <Button
            variant="link"
            label="Mark section N/A"
            accessibilityLabel={`Mark section N/A: ${section.title}`}
            onPress={() => void markNotApplicable().catch(showError)}
          />
        )}
      </View>
      {section.isHiddenWork && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="eye" size={14} color="warning" />
          <Text variant="caption" color="warning" className="shrink font-medium">
            Inspect before the work is covered
          </Text>
        </View>
      )}
    </View>
  )
}
