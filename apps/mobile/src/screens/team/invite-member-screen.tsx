import { zodResolver } from "@hookform/resolvers/zod"
import { type Invitee, inviteeSchema } from "@wythe/domain/accounts"
import type { ReactElement } from "react"
import { Controller, useForm } from "react-hook-form"

import { getErrorMessage } from "../../api/errors"
import { InvitationResult } from "../../components/team/invitation-result"
import { RolePicker } from "../../components/team/role-picker"
import {
  Banner,
  Button,
  FormScreen,
  FormTextField,
  ScrollScreen,
  useDiscardGuard,
} from "../../components/ui"
import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import { useSendInvitation } from "../../hooks/team/use-invitations"
import type { ScreenProps } from "../../navigation/types"
import { playSuccessHaptic } from "../../services/haptics"

const DEFAULT_INVITEE: Invitee = { email: "", role: "field" }

export function InviteMemberScreen({ navigation }: ScreenProps<"InviteMember">): ReactElement {
  const send = useSendInvitation()
  const offlineReason = useOfflineReason()
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(inviteeSchema),
    defaultValues: DEFAULT_INVITEE,
  })
  useDiscardGuard(formState.isDirty && !send.isSuccess)
  const submitForm = handleSubmit((invitee) =>
    send.mutate(invitee, { onSuccess: playSuccessHaptic }),
  )

  if (send.isSuccess) {
    return (
      <ScrollScreen title="Invite someone">
        <InvitationResult sent={send.data} onDone={() => navigation.goBack()} />
      </ScrollScreen>
    )
  }

  return (
    <FormScreen
      title="Invite someone"
      footer={
        <>
          {send.error && <Banner tone="destructive" title={getErrorMessage(send.error)} />}
          <Button
            label="Send invitation"
            icon="send"
            isBusy={send.isPending}
            disabledReason={offlineReason}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RolePicker value={field.value} onChange={field.onChange} />}
      />
    </FormScreen>
  )
}
