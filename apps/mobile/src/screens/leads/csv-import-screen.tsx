import type { ReactElement } from "react"

import { ColumnMappingList } from "../../components/lead-imports/column-mapping-list"
import { ImportFooter, ReportFooter } from "../../components/lead-imports/import-footer"
import { ImportIntroduction } from "../../components/lead-imports/import-introduction"
import { RowResultList } from "../../components/lead-imports/row-result-list"
import { Screen } from "../../components/ui"
import { useLeadImport } from "../../hooks/lead-imports/use-lead-import"

export function CsvImportScreen(): ReactElement {
  const leadImport = useLeadImport()
  const { state } = leadImport
  const hasPreviousStep = state.step === "columns" || state.step === "preview"
  return (
    <Screen
      title="CSV Import"
      subtitle={state.step === "file" ? undefined : state.file.fileName}
      leading={hasPreviousStep ? "back" : "close"}
      onBack={hasPreviousStep ? leadImport.goBack : undefined}
      footer={
        state.step === "report" ? (
          <ReportFooter rejectedRowsCsv={state.report.rejectedRowsCsv} />
        ) : (
          <ImportFooter leadImport={leadImport} />
        )
      }
    >
      {state.step === "file" && <ImportIntroduction />}
      {state.step === "columns" && (
        <ColumnMappingList
          columns={state.report.columns}
          columnMapping={state.columnMapping}
          onChange={leadImport.setField}
        />
      )}
      {state.step === "preview" && <RowResultList report={state.report} isPreview />}
      {state.step === "report" && <RowResultList report={state.report} isPreview={false} />}
    </Screen>
  )
}
