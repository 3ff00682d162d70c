import type { ReviewStatus, ScanSection } from "@wythe/domain/scans"
import type { ReactElement } from "react"
import { View } from "react-native"

import { useFindingEditor } from "../../hooks/inspections/use-finding-editor"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { type Finding, useSaveFinding } from "../../hooks/scans/use-save-finding"
import type { Scan } from "../../sync/entities/scan"
import { FindingFields } from "../inspections/finding-fields"
import { RejectionNotice } from "../inspections/rejection-notice"
import type { Assembly } from "../inspections/sections"
import { Banner, Button, FormScreen, useDiscardGuard } from "../ui"
import { CrackWidthField } from "./crack-width-field"
import { FindingViewsField } from "./finding-views-field"

type ScanFindingFormProps = {
  scan: Scan
  section: ScanSection
  finding: Finding
  onClose: () => void
}

/** The shared finding fields name the assembly; a scan's finding has its `sectionId` instead. */
function omitAssembly({
  assembly: _assembly,
  assemblyKind: _assemblyKind,
  ...finding
}: Finding & Assembly): Finding {
  return finding
}

export function ScanFindingForm({
  scan,
  section,
  finding,
  onClose,
}: ScanFindingFormProps): ReactElement {
  const saveFinding = useSaveFinding(scan.id)
  const showError = useErrorToast()
  const { fields, fieldErrors, saveError, editFields } = useFindingEditor(
    { ...finding, assembly: section.name, assemblyKind: section.assemblyKind },
    ([editedFields]) => saveFinding(omitAssembly(editedFields)),
  )
  const isValid = Object.keys(fieldErrors).length === 0
  const isUnsaved = saveError !== null || !isValid
  const { allowLeaving } = useDiscardGuard(isUnsaved)
  const isCrack = /crack/i.test(fields.title) || fields.crackWidthInches !== null

  async function reviewFinding(reviewStatus: ReviewStatus): Promise<void> {
    await saveFinding({ ...(isValid ? omitAssembly(fields) : finding), reviewStatus })
    allowLeaving()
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
              onPress={() => void reviewFinding("dismissed").catch(showError)}
            />
            <Button
              label={fields.reviewStatus === "confirmed" ? "Done" : "Confirm"}
              className="flex-1"
              disabled={!isValid}
              onPress={() => void reviewFinding("confirmed").catch(showError)}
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
