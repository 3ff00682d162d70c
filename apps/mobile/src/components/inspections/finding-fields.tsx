import { findCondition, findConditionArticleSlug } from "@wythe/domain/conditions"
import { type ReactElement, type ReactNode, useState } from "react"

import type { FindingEditor } from "../../hooks/inspections/use-finding-editor"
import { ArticleLink } from "../library/article-link"
import { PickerField, Sheet, TextField } from "../ui"
import { type ConditionFields, ConditionList } from "./condition-list"
import { LocationField } from "./location-field"
import { QuantityField } from "./quantity-field"
import { SeverityField } from "./severity-field"

type FindingFieldsProps = Omit<FindingEditor, "saveError"> & {
  /** Shown between the condition and its severity. */
  photoField: ReactNode
}

export function FindingFields({
  fields,
  fieldErrors,
  editFields,
  photoField,
}: FindingFieldsProps): ReactElement {
  const [isCatalogOpen, setIsCatalogOpen] = useState(false)
  const condition = findCondition(fields.conditionCode)
  const isDefect = condition?.severity !== null

  function changeCondition(conditionFields: ConditionFields): void {
    setIsCatalogOpen(false)
    if (findCondition(conditionFields.conditionCode)?.severity === null) {
      editFields({ ...conditionFields, quantity: null })
      return
    }
    const isRepairEdited = fields.repair !== (condition?.repair ?? "")
    editFields(isRepairEdited ? { ...conditionFields, repair: fields.repair } : conditionFields)
  }

  return (
    <>
      <PickerField
        label="Condition"
        valueLabel={condition ? fields.title : "Something else"}
        onPress={() => setIsCatalogOpen(true)}
      />
      {!condition && (
        <TextField
          label="What did you find?"
          autoFocus={fields.title === ""}
          returnKeyType="done"
          value={fields.title}
          error={fieldErrors.title}
          onChangeText={(title) => editFields({ title })}
        />
      )}
      {photoField}
      {isDefect && (
        <SeverityField value={fields.severity} onChange={(severity) => editFields({ severity })} />
      )}
      <LocationField
        assemblyKind={fields.assemblyKind}
        value={fields.location}
        error={fieldErrors.location}
        onChange={(location) => editFields({ location })}
      />
      {isDefect && (
        <QuantityField
          quantity={fields.quantity}
          quantityUnit={fields.quantityUnit}
          error={fieldErrors.quantity}
          onChange={editFields}
        />
      )}
      {isDefect && (
        <TextField
          label="Recommended repair"
          multiline
          value={fields.repair}
          error={fieldErrors.repair}
          onChangeText={(repair) => editFields({ repair })}
        />
      )}
      <TextField
        label="Notes"
        placeholder="Optional. The customer sees these in the report."
        multiline
        value={fields.notes}
        error={fieldErrors.notes}
        onChangeText={(notes) => editFields({ notes })}
      />
      <ArticleLink slug={findConditionArticleSlug(fields.conditionCode)} />
      <Sheet
        isOpen={isCatalogOpen}
        onClose={() => setIsCatalogOpen(false)}
        title="Change condition"
        subtitle={fields.assembly}
        hasList
      >
        <ConditionList assemblyKind={fields.assemblyKind} onSelect={changeCondition} />
      </Sheet>
    </>
  )
}
