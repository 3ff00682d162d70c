import type { ReviewStatus, ScanSection } from "@wythe/domain/scans"
import type { ReactElement } from "react"
import { View } from "react-native"

import { useFindingEditor } from "../../hooks/inspections/use-finding-editor"
import { type Finding, useSaveFinding } from "../../hooks/scans/use-save-finding"
import type { Scan } from "../../sync/entities/scan"
import { FindingFields } from "../inspections/finding-fields"
import { RejectionNotice } from "../inspections/rejection-notice"
import { Banner, Button, FormScreen, useDiscardGuard } from "../ui"
import { CrackWidthField } from "./crack-width-field"
import { FindingViewsField } from "./finding-views-field"

type ScanFindingFormProps = {
  scan: Scan
  section: ScanSection
  finding: Finding
  onClose: () => void
}

export function ScanFindingForm({
  scan,
  section,
  finding,
  onClose,
}: ScanFindingFormProps): ReactElement {
  const saveFinding = useSaveFinding(scan.id)
  const { fields, fieldErrors, saveError, editFields } = useFindingEditor(
    { ...finding, assembly: section.name, assemblyKind: section.assemblyKind },
    ([{ assembly: _assembly, assemblyKind: _assemblyKind, ...editedFinding }]) =>
      saveFinding(editedFinding),
  )
  const isUnsaved = saveError !== null || Object.keys(fieldErrors).length > 0
  useDiscardGuard(isUnsaved)
  const isCrack = /crack/i.test(fields.title) || fields.crackWidthInches !== null

  function reviewFinding(reviewStatus: ReviewStatus): void {
    editFields({ reviewStatus })
    onClose()
  }

  return (
    <FormScreen
      title={section.name}
      subtitle={isUnsaved ? "Not saved" : "Saves as you go"}
      contentClassName="gap-5"
      footer={
        <>
          {saveError !== null && (
            <Banner
              tone="destructive"
              title={saveError}
              actionLabel="Retry"
              onPress={() => editFields({})}
            />
          )}
          <RejectionNotice id={finding.id} />
          <View className="flex-row gap-2">
            <Button
              label="Dismiss"
              variant="outline"
              className="flex-1"
              onPress={() => reviewFinding("dismissed")}
            />
            <Button
              label={fields.reviewStatus === "confirmed" ? "Done" : "Confirm"}
              className="flex-1"
              onPress={() => reviewFinding("confirmed")}
            />
          </View>
        </>
      }
    >
      <FindingFields
        fields={fields}
        fieldErrors={fieldErrors}
        editFields={editFields}
        photoField={
          <>
            <FindingViewsField
              scan={scan}
              finding={fields}
              onChange={(photos) => editFields({ photos })}
            />
            {isCrack && (
              <CrackWidthField
                crackWidthInches={fields.crackWidthInches}
                severity={fields.severity}
                onChange={editFields}
              />
            )}
          </>
        }
      />
    </FormScreen>
  )
}
