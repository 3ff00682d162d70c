import { ROLE_LABELS } from "@wythe/domain/accounts"
import type { ReactElement } from "react"

import { getErrorMessage, isRefusal } from "../../api/errors"
import { OpenInAppButton } from "../../components/account/open-in-app-button"
import { AuthLayout } from "../../components/auth/auth-layout"
import { InvitationForm } from "../../components/auth/invitation-form"
import { Banner, Button, joinDetails, Skeleton, SkeletonGroup } from "../../components/ui"
import { useLeaveToHome } from "../../hooks/account/use-leave-to-home"
import { useInvitation } from "../../hooks/auth/use-invitation"
import type { ScreenProps } from "../../navigation/types"
import { useSessionState } from "../../session/hooks"

export function AcceptInvitationScreen({
  route,
  navigation,
}: ScreenProps<"AcceptInvitation">): ReactElement {
  const token = route.params?.token ?? ""
  const state = useSessionState()
  const { data: invitation, error, isFetching, refetch } = useInvitation(token)
  const leaveToHome = useLeaveToHome()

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
          onAccepted={state.status === "signedIn" ? leaveToHome.onPress : undefined}
        />
        {invitation.hasAccount && (
          <Button
            label="Forgot password?"
            variant="ghost"
            onPress={() => navigation.navigate("ForgotPassword", { email: invitation.email })}
          />
        )}
        <OpenInAppButton path="invitation" params={{ token }} />
        <Button {...leaveToHome} variant="ghost" />
      </AuthLayout>
    )
  }

  if (isRefusal(error)) {
    return (
      <AuthLayout title="This invitation can’t be used" subtitle={error.message}>
        <Button {...leaveToHome} />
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
        <Button {...leaveToHome} variant="ghost" />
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
