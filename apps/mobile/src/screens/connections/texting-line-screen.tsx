import { zodResolver } from "@hookform/resolvers/zod"
import { formatPhoneNumber } from "@wythe/domain/phone"
import { textingLineFieldsSchema } from "@wythe/domain/texting"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"

import { QueryPlaceholder } from "../../components/account/query-placeholder"
import { SaveFooter } from "../../components/connections/save-footer"
import { VERBATIM_INPUT_PROPS } from "../../components/connections/verbatim-input"
import { PhoneField } from "../../components/leads/phone-field"
import { FormScreen, FormTextField, Screen, useDiscardGuard, useToast } from "../../components/ui"
import {
  type TextingSettings,
  useSaveLine,
  useTextingSettings,
} from "../../hooks/texting/use-texting-settings"
import type { ScreenProps } from "../../navigation/types"
import { playSuccessHaptic } from "../../services/haptics"

const TITLE = "Texting line"

export function TextingLineScreen({ navigation }: ScreenProps<"TextingLine">): ReactElement {
  const settings = useTextingSettings()
  if (!settings.data)
    return (
      <Screen title={TITLE} leading="close">
        <QueryPlaceholder query={settings} />
      </Screen>
    )
  return <LineForm line={settings.data.line} onSaved={() => navigation.popTo("Texting")} />
}

function LineForm({
  line,
  onSaved,
}: Pick<TextingSettings, "line"> & { onSaved: () => void }): ReactElement {
  const save = useSaveLine()
  const showToast = useToast()
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(textingLineFieldsSchema),
    defaultValues: {
      phone: line ? formatPhoneNumber(line.phoneE164) : "",
      baseUrl: line?.baseUrl ?? "",
      accountSid: line?.accountSid ?? "",
      secret: "",
      signingKey: "",
    },
  })
  const { allowLeaving } = useDiscardGuard(formState.isDirty)

  const submitForm = handleSubmit((fields) =>
    save.mutate(fields, {
      onSuccess() {
        playSuccessHaptic()
        showToast({ message: "Line saved. Send a test to check it." })
        allowLeaving()
        onSaved()
      },
    }),
  )

  return (
    <FormScreen
      title={TITLE}
      leading="close"
      footer={<SaveFooter label="Save line" mutation={save} onPress={() => void submitForm()} />}
    >
      <PhoneField control={control} name="phone" label="Line’s phone number" />
      <FormTextField
        control={control}
        name="baseUrl"
        label="Base URL"
        hint="Your gateway’s API address, starting with https://"
        inputMode="url"
        {...VERBATIM_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="accountSid"
        label="Account ID"
        hint="Also called Account SID or Project ID"
        {...VERBATIM_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="secret"
        label="Secret"
        hint={
          line
            ? "Enter it again: a saved secret is never shown"
            : "Also called auth token or API token"
        }
        secureTextEntry
        {...VERBATIM_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="signingKey"
        label="Signing key (optional)"
        hint={
          line?.hasSigningKey
            ? "Enter it again, or leave it empty to remove it"
            : "Only if your gateway signs callbacks with a separate key"
        }
        secureTextEntry
        {...VERBATIM_INPUT_PROPS}
      />
    </FormScreen>
  )
}
