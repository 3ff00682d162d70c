import { zodResolver } from "@hookform/resolvers/zod"
import {
  type CompanyDetails,
  companyDetailsSchema,
  TIME_ZONE_LABELS,
} from "@wythe/domain/companies"
import { type ReactElement, useState } from "react"
import { Controller, useForm } from "react-hook-form"

import { getErrorMessage } from "../../api/errors"
import { LogoField } from "../../components/company/logo-field"
import { PhoneField } from "../../components/leads/phone-field"
import {
  Banner,
  Button,
  FormScreen,
  FormTextField,
  SelectField,
  Text,
  useDiscardGuard,
  useToast,
} from "../../components/ui"
import { useUpdateCompany } from "../../hooks/company/use-company-settings"
import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import type { ScreenProps } from "../../navigation/types"
import { playSuccessHaptic } from "../../services/haptics"
import { useSession } from "../../session/hooks"
import type { Company } from "../../session/session"

function getDetails({
  name,
  phone,
  email,
  address,
  licenseNumber,
  timeZone,
}: Company): CompanyDetails {
  return {
    name,
    phone: phone ?? "",
    email: email ?? "",
    address: address ?? "",
    licenseNumber: licenseNumber ?? "",
    timeZone,
  }
}

/** Leaves out untouched fields, so that another admin's edit of them holds. */
function getChanges(
  before: Record<string, string>,
  after: CompanyDetails,
): Partial<CompanyDetails> {
  return Object.fromEntries(
    Object.entries(after).filter(([field, value]) => value !== before[field]),
  )
}

/** The US zones, and then the company's and the device's if they are elsewhere. */
function listTimeZoneOptions(companyTimeZone: string): { value: string; label: string }[] {
  const deviceTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone
  const timeZones = new Set([...Object.keys(TIME_ZONE_LABELS), companyTimeZone, deviceTimeZone])
  return [...timeZones].map((value) => ({
    value,
    label: TIME_ZONE_LABELS[value] ?? value.replaceAll("_", " "),
  }))
}

export function CompanySettingsScreen({
  navigation,
}: ScreenProps<"CompanySettings">): ReactElement {
  const { company } = useSession()
  const [initialDetails] = useState(() => getDetails(company))
  const update = useUpdateCompany()
  const offlineReason = useOfflineReason()
  const showToast = useToast()
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(companyDetailsSchema),
    defaultValues: initialDetails,
  })
  const { allowLeaving } = useDiscardGuard(formState.isDirty)

  const submitForm = handleSubmit((details) =>
    update.mutate(getChanges(initialDetails, details), {
      onSuccess() {
        playSuccessHaptic()
        showToast({ message: "Company settings saved" })
        allowLeaving()
        navigation.goBack()
      },
    }),
  )

  return (
    <FormScreen
      title="Company settings"
      footer={
        <>
          {update.error && <Banner tone="destructive" title={getErrorMessage(update.error)} />}
          <Button
            label="Save"
            isBusy={update.isPending}
            disabledReason={offlineReason}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <Text color="muted-foreground">These details head every new report.</Text>
      <LogoField />
      <FormTextField control={control} name="name" label="Company name" autoCapitalize="words" />
      <PhoneField control={control} name="phone" label="Phone" />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField control={control} name="address" label="Address" autoCapitalize="words" />
      <FormTextField
        control={control}
        name="licenseNumber"
        label="License number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="timeZone"
        render={({ field, fieldState }) => (
          <SelectField
            label="Time zone"
            options={listTimeZoneOptions(initialDetails.timeZone)}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </FormScreen>
  )
}
