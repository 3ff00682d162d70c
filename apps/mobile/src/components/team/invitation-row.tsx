import { ROLE_LABELS } from "@wythe/domain/accounts"
import { type ReactElement, useState } from "react"

import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import {
  type OpenInvitation,
  useResendInvitation,
  useRevokeInvitation,
} from "../../hooks/team/use-invitations"
import {
  ActionSheet,
  Badge,
  formatDate,
  Icon,
  IconTile,
  joinDetails,
  ListRow,
  Sheet,
  Spinner,
  useConfirm,
} from "../ui"
import { InvitationResult } from "./invitation-result"

export function InvitationRow({ invitation }: { invitation: OpenInvitation }): ReactElement {
  const { id, email, role, isExpired, createdAt } = invitation
  const resend = useResendInvitation()
  const revoke = useRevokeInvitation()
  const offlineReason = useOfflineReason()
  const confirm = useConfirm()
  const showError = useErrorToast()
  const [openSheet, setOpenSheet] = useState<"actions" | "result" | null>(null)

  function resendInvitation(): void {
    resend.mutate(id, { onSuccess: () => setOpenSheet("result"), onError: showError })
  }

  async function confirmRevoke(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Revoke this invitation?",
      message: `The link sent to ${email} stops working.`,
      confirmLabel: "Revoke",
      isDestructive: true,
    })
    if (isConfirmed) revoke.mutate(id, { onError: showError })
  }

  return (
    <>
      <ListRow
        title={email}
        subtitle={joinDetails(ROLE_LABELS[role], `Sent ${formatDate(createdAt)}`)}
        leading={<IconTile icon="mail" className="rounded-full" />}
        trailing={
          <>
            {isExpired && <Badge label="Expired" tone="warning" />}
            {resend.isPending || revoke.isPending ? (
              <Spinner />
            ) : (
              <Icon name="more-horizontal" color="muted-foreground" />
            )}
          </>
        }
        onPress={() => setOpenSheet("actions")}
      />
      <ActionSheet
        isOpen={openSheet === "actions"}
        onClose={() => setOpenSheet(null)}
        title={email}
        actions={[
          {
            label: "Resend invitation",
            description: "Emails a new link. The old one stops working.",
            icon: "send",
            disabledReason: offlineReason,
            onPress: resendInvitation,
          },
          {
            label: "Revoke invitation",
            icon: "x-circle",
            isDestructive: true,
            disabledReason: offlineReason,
            onPress: () => void confirmRevoke(),
          },
        ]}
      />
      <Sheet isOpen={openSheet === "result"} onClose={() => setOpenSheet(null)} title="New link">
        {resend.data && <InvitationResult sent={resend.data} onDone={() => setOpenSheet(null)} />}
      </Sheet>
    </>
  )
}
