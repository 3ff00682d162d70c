import { zodResolver } from "@hookform/resolvers/zod"
import {
  DUPLICATE_TEMPLATE_MESSAGE,
  fillTemplate,
  TEMPLATE_PLACEHOLDERS,
  type TextTemplate,
  textTemplateSchema,
} from "@wythe/domain/texting"
import { type ReactElement, useState } from "react"
import { useForm, useWatch } from "react-hook-form"
import { View } from "react-native"

import { QueryPlaceholder } from "../../components/account/query-placeholder"
import { SaveFooter } from "../../components/connections/save-footer"
import { describeLength } from "../../components/texting/text-composer"
import {
  FormScreen,
  FormTextField,
  IconButton,
  Pill,
  Screen,
  Text,
  useConfirm,
  useDiscardGuard,
} from "../../components/ui"
import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import { useSaveTextTemplates, useTextTemplates } from "../../hooks/texting/use-text-templates"
import type { ScreenProps } from "../../navigation/types"
import { playSuccessHaptic } from "../../services/haptics"
import { useSession } from "../../session/hooks"

const DELETE_CONFIRMATION = {
  title: "Delete this template?",
  message: "It goes away for the whole company.",
  confirmLabel: "Delete",
  isDestructive: true,
}

export function TextTemplateScreen({
  route,
  navigation,
}: ScreenProps<"TextTemplate">): ReactElement {
  const templates = useTextTemplates()
  if (!templates.data)
    return (
      <Screen title="Template" leading="close">
        <QueryPlaceholder query={templates} />
      </Screen>
    )
  return (
    <TemplateForm
      templates={templates.data}
      name={route.params?.name}
      onSaved={() => navigation.popTo("Texting")}
    />
  )
}

type TemplateFormProps = {
  templates: TextTemplate[]
  name: string | undefined
  onSaved: () => void
}

function TemplateForm({ templates, name, onSaved }: TemplateFormProps): ReactElement {
  const save = useSaveTextTemplates()
  const offlineReason = useOfflineReason()
  const confirm = useConfirm()
  const [original] = useState(() => templates.find((template) => template.name === name))
  const { control, formState, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(textTemplateSchema),
    defaultValues: original ?? { name: "", body: "" },
  })
  const body = useWatch({ control, name: "body" })
  const { allowLeaving } = useDiscardGuard(formState.isDirty)
  const otherTemplates = templates.filter((template) => template.name !== name)

  function saveTemplates(nextTemplates: TextTemplate[]): void {
    save.mutate(nextTemplates, {
      onSuccess() {
        playSuccessHaptic()
        allowLeaving()
        onSaved()
      },
    })
  }

  const submitForm = handleSubmit((fields) => {
    if (otherTemplates.some((template) => template.name === fields.name))
      return setError("name", { message: DUPLICATE_TEMPLATE_MESSAGE })
    const isListed = otherTemplates.length < templates.length
    saveTemplates(
      isListed
        ? templates.map((template) => (template.name === name ? fields : template))
        : [...templates, fields],
    )
  })

  async function deleteTemplate(): Promise<void> {
    if (await confirm(DELETE_CONFIRMATION)) saveTemplates(otherTemplates)
  }

  function appendPlaceholder(placeholder: string): void {
    setValue("body", `${body.trimEnd()} ${placeholder}`.trimStart(), { shouldDirty: true })
  }

  return (
    <FormScreen
      title={original ? "Edit template" : "New template"}
      leading="close"
      actions={
        original && (
          <IconButton
            icon="trash-2"
            accessibilityLabel="Delete template"
            disabled={Boolean(offlineReason)}
            onPress={() => void deleteTemplate()}
          />
        )
      }
      footer={
        <SaveFooter label="Save template" mutation={save} onPress={() => void submitForm()} />
      }
    >
      <FormTextField control={control} name="name" label="Name" />
      <FormTextField control={control} name="body" label="Message" multiline />
      <View className="-mt-2 flex-row flex-wrap gap-x-2">
        {TEMPLATE_PLACEHOLDERS.map((placeholder) => (
          <Pill
            key={placeholder}
            label={placeholder}
            onPress={() => appendPlaceholder(placeholder)}
          />
        ))}
      </View>
      {body.trim() !== "" && <TemplatePreview body={body.trim()} />}
    </FormScreen>
  )
}

function TemplatePreview({ body }: { body: string }): ReactElement {
  const { user, company } = useSession()
  const text = fillTemplate(body, {
    leadName: "Alex",
    senderName: user.name,
    companyName: company.name,
  })
  return (
    <View className="gap-2">
      <Text variant="overline">Preview for a lead named Alex</Text>
      <View className="bg-primary max-w-[80%] self-end rounded-[20px] rounded-br-[6px] px-3.5 py-2.5">
        <Text color="primary-foreground">{text}</Text>
      </View>
      <Text variant="caption" className="text-right">
        {describeLength(text)}
      </Text>
    </View>
  )
}
