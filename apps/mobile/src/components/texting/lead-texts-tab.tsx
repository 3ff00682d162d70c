import { getSendingBlocker } from "@wythe/domain/texting"
import type { ReactElement } from "react"
import { ScrollView } from "react-native"

import { useMarkThreadRead } from "../../hooks/texting/use-mark-thread-read"
import { useSendText } from "../../hooks/texting/use-text-mutations"
import { useThread } from "../../hooks/texting/use-thread"
import { useSession } from "../../session/hooks"
import type { LeadTabProps } from "../leads/lead-tab-props"
import { PartialDetailNotice } from "../records/partial-detail-notice"
import { EmptyState } from "../ui"
import { SendingOffBanner } from "./sending-off-banner"
import { TextComposer } from "./text-composer"
import { ThreadList } from "./thread-list"

export function LeadTextsTab({ lead, status }: LeadTabProps): ReactElement {
  const { user, company } = useSession()
  const send = useSendText(lead.id)
  const thread = useThread(lead, send.data)
  useMarkThreadRead(lead)

  const blocker = getSendingBlocker({
    textingConfigured: company.textingConfigured,
    canSendTexts: user.canSendTexts,
    phoneE164: lead.phoneE164,
    isOptedOut: lead.textOptOut !== null,
  })
  return (
    <>
      {thread.texts.length > 0 ? (
        <ThreadList
          leadId={lead.id}
          thread={thread}
          canSend={blocker === null}
          lastSentTextId={send.data?.id}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
          <PartialDetailNotice status={status} />
          {!status.isPartial && (
            <EmptyState
              icon="message-circle"
              title="No texts yet"
              message="Texts to and from your company’s line show here."
            />
          )}
        </ScrollView>
      )}
      {blocker && <SendingOffBanner lead={lead} blocker={blocker} />}
      {/* Only the detail says whether the lead opted out. */}
      {!blocker && !status.isPartial && (
        <TextComposer lead={lead} texts={thread.texts} send={send} />
      )}
    </>
  )
}
