import { zodResolver } from "@hookform/resolvers/zod"
import {
  CURRENT_QA_TEMPLATE,
  listExcludedSections,
  projectNameSchema,
  QA_JOB_TYPE_LABELS,
  QA_JOB_TYPES,
  type QaJobType,
} from "@wythe/domain/qa"
import { type ReactElement, useState } from "react"
import { useController, useForm } from "react-hook-form"
import { View } from "react-native"
import { z } from "zod"

import { PropertyPicker } from "../../components/properties/property-picker"
import {
  Button,
  createOptions,
  FormScreen,
  FormTextField,
  PickerField,
  PillRow,
  Text,
  useDiscardGuard,
} from "../../components/ui"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useSummary } from "../../hooks/sync/use-records"
import { useSyncEngine } from "../../hooks/sync/use-sync-engine"
import type { ScreenProps } from "../../navigation/types"
import { playSuccessHaptic } from "../../services/haptics"
import { createId } from "../../services/ids"
import { createQaRecord } from "../../sync/operations/qa"

const formSchema = z.object({
  projectName: projectNameSchema,
  propertyId: z.string().min(1, "Choose a property"),
})

const JOB_TYPE_OPTIONS = createOptions(["any", ...QA_JOB_TYPES], {
  any: "Full checklist",
  ...QA_JOB_TYPE_LABELS,
})

function describeJobType(jobType: QaJobType | null): string {
  const { items } = CURRENT_QA_TEMPLATE
  const sections = listExcludedSections(CURRENT_QA_TEMPLATE, jobType)
  if (sections.length === 0) return `All ${items.length} items start unanswered.`
  const excludedCount = sections.flatMap((section) => section.items).length
  const titles = sections.map((section) => section.title).join(", ")
  return `${items.length - excludedCount} items to check. These sections start as N/A, and you can change any of them: ${titles}.`
}

export function NewQaRecordScreen({ navigation }: ScreenProps<"NewQaRecord">): ReactElement {
  const { outbox } = useSyncEngine()
  const showError = useErrorToast()
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { projectName: "", propertyId: "" },
  })
  const propertyControl = useController({ control, name: "propertyId" })
  const address = useSummary("property", propertyControl.field.value)?.address
  const [jobType, setJobType] = useState<QaJobType | null>(null)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const { allowLeaving } = useDiscardGuard(formState.isDirty)

  const submit = handleSubmit(async (fields) => {
    const recordId = createId()
    const templateVersion = CURRENT_QA_TEMPLATE.version
    await outbox.enqueue([
      createQaRecord.build({
        ...fields,
        recordId,
        jobType,
        templateVersion,
        address: address ?? "",
      }),
    ])
    playSuccessHaptic()
    allowLeaving()
    navigation.replace("QaRecord", { recordId })
  })

  return (
    <FormScreen
      title="New QA"
      leading="close"
      footer={
        <Button
          label="Start checklist"
          isBusy={formState.isSubmitting}
          onPress={() => void submit().catch(showError)}
        />
      }
    >
      <FormTextField
        control={control}
        name="projectName"
        label="Project name"
        placeholder="Like East parapet rebuild"
        autoComplete="off"
        enterKeyHint="done"
      />
      <PickerField
        label="Property"
        placeholder="Choose or add an address"
        valueLabel={address}
        error={propertyControl.fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <View className="gap-1">
        <Text variant="label">Job type</Text>
        <PillRow
          isWrapped
          accessibilityLabel="Job type"
          options={JOB_TYPE_OPTIONS}
          value={jobType ?? "any"}
          onChange={(value) => setJobType(value === "any" ? null : value)}
        />
        <Text variant="secondary">{describeJobType(jobType)}</Text>
      </View>
      <PropertyPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={propertyControl.field.onChange}
      />
    </FormScreen>
  )
}
