import { zodResolver } from "@hookform/resolvers/zod"
import { getEntryTitle, type ResolutionFields, resolutionFieldsSchema } from "@wythe/domain/qa"
import type { ReactElement } from "react"
import { useController, useForm } from "react-hook-form"

import { ExhibitForm } from "../../components/qa/exhibit-form"
import { QaRecordLoader } from "../../components/qa/qa-record-loader"
import { MissingRecordScreen } from "../../components/records/missing-record-screen"
import { Banner, FormTextField, SegmentedControl } from "../../components/ui"
import { useExhibitActions } from "../../hooks/qa/use-exhibit-actions"
import type { QaEntry, QaWorkspace } from "../../hooks/qa/use-qa-workspace"
import type { ScreenProps } from "../../navigation/types"

const OUTCOME_OPTIONS = [
  { value: "resolved", label: "Resolved", icon: "check", tone: "success" },
  { value: "open", label: "Not resolved", icon: "tool", tone: "neutral" },
] as const

export function QaResolutionFormScreen({ route }: ScreenProps<"QaResolutionForm">): ReactElement {
  return (
    <QaRecordLoader recordId={route.params.recordId}>
      {(workspace) => {
        const entry = workspace.entries.find(({ id }) => id === route.params.discrepancyId)
        return entry ? (
          <ResolutionForm workspace={workspace} entry={entry} />
        ) : (
          <MissingRecordScreen title="Exhibit A entry" />
        )
      }}
    </QaRecordLoader>
  )
}

function ResolutionForm({
  workspace,
  entry,
}: {
  workspace: QaWorkspace
  entry: QaEntry
}): ReactElement {
  const { logResolution } = useExhibitActions(workspace.record.id, entry.itemCode)
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(resolutionFieldsSchema),
    defaultValues: { action: "", resolved: true },
  })
  const { field: resolvedField } = useController({ control, name: "resolved" })
  const { field: actionField } = useController({ control, name: "action" })
  return (
    <ExhibitForm<ResolutionFields>
      record={workspace.record}
      title="Exhibit B entry"
      subtitle={getEntryTitle(workspace.template, entry)}
      photoTargetId={`${entry.id}:resolution`}
      isDirty={formState.isDirty}
      handleSubmit={handleSubmit}
      onSave={(fields, files) => logResolution(entry.id, fields, files)}
    >
      {entry.correctiveAction ? (
        <Banner
          icon="tool"
          title="Corrective action"
          message={entry.correctiveAction}
          actionLabel="Use"
          onPress={
            actionField.value === ""
              ? () =>
                  setValue("action", entry.correctiveAction, {
                    shouldDirty: true,
                    shouldValidate: true,
                  })
              : undefined
          }
        />
      ) : null}
      <FormTextField
        control={control}
        name="action"
        label="Action taken"
        placeholder="What was done"
        multiline
      />
      <SegmentedControl
        variant="buttons"
        accessibilityLabel="Outcome"
        options={OUTCOME_OPTIONS}
        value={resolvedField.value ? "resolved" : "open"}
        onChange={(outcome) => resolvedField.onChange(outcome === "resolved")}
      />
    </ExhibitForm>
  )
}
