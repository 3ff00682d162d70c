import { ASSEMBLY_LABELS, ASSEMBLY_NAME_SUGGESTIONS } from "@wythe/domain/conditions"
import { getSectionNameError, type ScanSection } from "@wythe/domain/scans"
import type { ReactElement } from "react"

import { AssemblyGrid } from "../inspections/assembly-grid"
import { SectionNameForm } from "../inspections/section-name-form"
import { Sheet } from "../ui"

/** The sheet asks for `assemblyKind` when it is missing, and then for the name. */
export type SectionDraft = Partial<ScanSection> & { id: string }

type SectionSheetProps = {
  isOpen: boolean
  onClose: () => void
  draft: SectionDraft
  onDraftChange: (draft: SectionDraft) => void
  sections: readonly ScanSection[]
  onSave: (section: ScanSection) => void
}

export function SectionSheet({
  draft,
  onDraftChange,
  sections,
  onSave,
  ...sheetProps
}: SectionSheetProps): ReactElement {
  const { id, assemblyKind, name: currentName } = draft
  if (!assemblyKind) {
    return (
      <Sheet {...sheetProps} title="Add a section" subtitle="What are you photographing?">
        <AssemblyGrid onSelect={(kind) => onDraftChange({ id, assemblyKind: kind })} />
      </Sheet>
    )
  }
  const getNameError = (name: string): string | null => getSectionNameError({ id, name }, sections)
  return (
    <Sheet
      {...sheetProps}
      title={currentName ? "Rename section" : ASSEMBLY_LABELS[assemblyKind]}
      subtitle={currentName ?? "What should the report call it?"}
    >
      <SectionNameForm
        suggestions={ASSEMBLY_NAME_SUGGESTIONS[assemblyKind].filter(
          (name) => name !== currentName && getNameError(name) === null,
        )}
        initialName={currentName}
        submitLabel="Save name"
        getNameError={getNameError}
        onSubmit={(name) => onSave({ id, assemblyKind, name })}
      />
    </Sheet>
  )
}
