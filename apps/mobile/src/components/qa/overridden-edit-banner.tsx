import { listOverriddenEdits } from "@wythe/domain/qa"
import type { ReactElement } from "react"

import type { QaWorkspace } from "../../hooks/qa/use-qa-workspace"
import { usePreference } from "../../hooks/sync/use-stored-value"
import { useSession } from "../../session/hooks"
import { Banner } from "../ui"

const FIELD_NOUNS = { result: "answer", note: "note", measurement: "measurement" }
const NO_IDS: string[] = []

type OverriddenEditBannerProps = { workspace: QaWorkspace; onOpenItem: (itemCode: string) => void }

/** Tells the user, one edit at a time, that a later edit from another device replaced theirs. */
export function OverriddenEditBanner({
  workspace: { record, responses },
  onOpenItem,
}: OverriddenEditBannerProps): ReactElement | null {
  const { user } = useSession()
  const [seenIds, setSeenIds] = usePreference(`qa.seenOverrides:${record.id}`, NO_IDS)
  const edit = listOverriddenEdits(record.edits, responses).find(
    ({ id, createdBy }) => createdBy === user.id && !seenIds.includes(id),
  )
  if (!edit) return null

  const { itemCode, change } = edit
  const winner = responses.get(itemCode)?.winningEdits[change.field]
  return (
    <Banner
      tone="warning"
      title={`Your ${FIELD_NOUNS[change.field]} on ${itemCode} was replaced`}
      message={`${winner?.createdByName} changed it later. Yours is in the history.`}
      actionLabel="View"
      className="mx-4 mb-2"
      onPress={() => {
        setSeenIds([...seenIds, edit.id])
        onOpenItem(itemCode)
      }}
    />
  )
}
