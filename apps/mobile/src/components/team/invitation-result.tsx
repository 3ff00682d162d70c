import { useMutation } from "@tanstack/react-query"
import type { ReactElement } from "react"

import { getErrorMessage } from "../../api/errors"
import type { SentInvitation } from "../../hooks/team/use-invitations"
import { useServices } from "../../services/context"
import { useSession } from "../../session/hooks"
import { Banner, Button, EmptyState, formatDate } from "../ui"

type InvitationResultProps = { sent: SentInvitation; onDone: () => void }

/** Says whether the mail went out, and offers the link, which the server cannot show again. */
export function InvitationResult({
  sent: { invitation, url, isMailSent },
  onDone,
}: InvitationResultProps): ReactElement {
  const { company } = useSession()
  const { sharing } = useServices()
  const share = useMutation({
    mutationFn: () => sharing.shareText(`Join ${company.name} on Wythe: ${url}`),
  })
  const lifetime = `The link works until ${formatDate(invitation.expiresAt)}.`
  return (
    <EmptyState
      icon={isMailSent ? "send" : "alert-triangle"}
      tone={isMailSent ? "success" : "warning"}
      title={isMailSent ? "Invitation sent" : "The email didn’t go out"}
      message={
        isMailSent
          ? `We emailed ${invitation.email}. ${lifetime}`
          : `Send ${invitation.email} the link yourself. ${lifetime}`
      }
    >
      {share.error && <Banner tone="destructive" title={getErrorMessage(share.error)} />}
      {share.data === "copied" && <Banner tone="success" title="Link copied" />}
      <Button
        label="Share link"
        icon="share"
        variant={isMailSent ? "outline" : "primary"}
        onPress={() => share.mutate()}
      />
      <Button label="Done" variant={isMailSent ? "primary" : "outline"} onPress={onDone} />
    </EmptyState>
  )
}
