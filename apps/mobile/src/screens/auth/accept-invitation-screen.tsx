import { ROLE_LABELS } from "@wythe/domain/accounts"
import type { ReactElement } from "react"

import { getErrorMessage, isRefusal } from "../../api/errors"
import { AuthLayout } from "../../components/auth/auth-layout"
import { InvitationForm } from "../../components/auth/invitation-form"
import { Banner, Button, joinDetails, Skeleton, SkeletonGroup } from "../../components/ui"
import { useInvitation } from "../../hooks/auth/use-invitation"
import type { ScreenProps } from "../../navigation/types"
import { useSessionState } from "../../session/hooks"

const HOME_SCREENS = { signedOut: "SignIn", noCompany: "NoCompany", signedIn: "Tabs" } as const

export function AcceptInvitationScreen({
  route,
  navigation,
}: ScreenProps<"AcceptInvitation">): ReactElement {
  const token = route.params?.token ?? ""
  const state = useSessionState()
  const { data: invitation, error, isFetching, refetch } = useInvitation(token)
  const leaveLabel = state.status === "signedOut" ? "Go to sign-in" : "Back to Wythe"

  function leaveScreen(): void {
    navigation.reset({ routes: [{ name: HOME_SCREENS[state.status] }] })
  }

  if (invitation) {
    const isOtherUser = state.status !== "signedOut" && state.user.email !== invitation.email
    return (
      <AuthLayout
        title={`Join ${invitation.companyName}`}
        subtitle={joinDetails(invitation.email, ROLE_LABELS[invitation.role])}
      >
        {isOtherUser && (
          <Banner
            tone="warning"
            title={`Accepting signs out ${state.user.email}`}
            message="Changes that were not sent stay on this device."
          />
        )}
        <InvitationForm
          key={token}
          token={token}
          invitation={invitation}
          // The navigator closes this screen by itself only when the session status changes.
          onAccepted={state.status === "signedIn" ? leaveScreen : undefined}
        />
        <Button label={leaveLabel} variant="ghost" onPress={leaveScreen} />
      </AuthLayout>
    )
  }

  if (isRefusal(error)) {
    return (
      <AuthLayout title="This invitation can’t be used" subtitle={error.message}>
        <Button label={leaveLabel} onPress={leaveScreen} />
      </AuthLayout>
    )
  }

  if (error) {
    return (
      <AuthLayout title="The invitation didn’t load" subtitle={getErrorMessage(error)}>
        <Button
          label="Retry"
          icon="refresh-cw"
          isBusy={isFetching}
          onPress={() => void refetch()}
        />
        <Button label={leaveLabel} variant="ghost" onPress={leaveScreen} />
      </AuthLayout>
    )
  }

  return (
    <AuthLayout title="Join your company" subtitle="Checking your invitation">
      <SkeletonGroup>
        <Skeleton className="mb-6 h-14 rounded-lg" />
        <Skeleton className="mb-6 h-14 rounded-lg" />
        <Skeleton className="h-14 rounded-lg" />
      </SkeletonGroup>
    </AuthLayout>
  )
}
