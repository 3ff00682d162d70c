import { zodResolver } from "@hookform/resolvers/zod"
import {
  type DiscrepancyFields,
  discrepancyFieldsSchema,
  draftDiscrepancyDescription,
  type QaItem,
} from "@wythe/domain/qa"
import { type ReactElement, useState } from "react"
import { useForm } from "react-hook-form"

import { ExhibitForm } from "../../components/qa/exhibit-form"
import { QaRecordLoader } from "../../components/qa/qa-record-loader"
import { MissingRecordScreen } from "../../components/records/missing-record-screen"
import { FormTextField, joinDetails } from "../../components/ui"
import { useExhibitActions } from "../../hooks/qa/use-exhibit-actions"
import type { QaWorkspace } from "../../hooks/qa/use-qa-workspace"
import type { ScreenProps } from "../../navigation/types"

export function QaDiscrepancyFormScreen({ route }: ScreenProps<"QaDiscrepancyForm">): ReactElement {
  const { recordId, itemCode, discrepancyId } = route.params
  return (
    <QaRecordLoader recordId={recordId}>
      {(workspace) => {
        const item = workspace.template.itemsByCode.get(itemCode)
        return item ? (
          <DiscrepancyForm workspace={workspace} item={item} discrepancyId={discrepancyId} />
        ) : (
          <MissingRecordScreen title="Checklist item" />
        )
      }}
    </QaRecordLoader>
  )
}

type DiscrepancyFormProps = { workspace: QaWorkspace; item: QaItem; discrepancyId?: string }

function DiscrepancyForm({
  workspace: { record, responses, entries },
  item,
  discrepancyId,
}: DiscrepancyFormProps): ReactElement {
  const { saveDiscrepancy } = useExhibitActions(record.id, item.code)
  // The version that the form started from, even if another device edits the entry meanwhile.
  const [entry] = useState(entries.find(({ id }) => id === discrepancyId))
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(discrepancyFieldsSchema),
    defaultValues: {
      description:
        entry?.description ?? draftDiscrepancyDescription(item, responses.get(item.code)),
      location: entry?.location ?? "",
      correctiveAction: entry?.correctiveAction ?? "",
    },
  })
  return (
    <ExhibitForm<DiscrepancyFields>
      record={record}
      title={entry ? `Edit Exhibit ${entry.label}` : "Exhibit A entry"}
      subtitle={joinDetails(item.code, item.text)}
      photoTargetId={`${record.id}:${item.code}`}
      isDirty={formState.isDirty}
      handleSubmit={handleSubmit}
      onSave={(fields, files) => saveDiscrepancy(entry, fields, files)}
    >
      <FormTextField control={control} name="description" label="Description" multiline />
      <FormTextField
        control={control}
        name="location"
        label="Location"
        placeholder="Like north wall, above the door"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="correctiveAction"
        label="Corrective action"
        placeholder="What has to be done"
        multiline
      />
    </ExhibitForm>
  )
}
