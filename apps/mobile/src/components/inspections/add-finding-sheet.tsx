import { ASSEMBLY_LABELS } from "@wythe/domain/conditions"
import type { Finding } from "@wythe/domain/inspections"
import type { ReactElement } from "react"

import { createId } from "../../services/ids"
import { Sheet } from "../ui"
import { AssemblyGrid } from "./assembly-grid"
import { ConditionList } from "./condition-list"
import { SectionNameForm } from "./section-name-form"
import { type Assembly, listUnusedNames, type Section } from "./sections"

type AddFindingSheetProps = {
  isOpen: boolean
  onClose: () => void
  /** What has been chosen so far. The sheet asks for the kind, then the name, then the condition. */
  selection: Partial<Assembly>
  onSelectionChange: (selection: Partial<Assembly>) => void
  sections: readonly Section[]
  onAdd: (finding: Finding) => void
}

export function AddFindingSheet({
  selection: { assemblyKind, assembly },
  onSelectionChange,
  sections,
  onAdd,
  ...sheetProps
}: AddFindingSheetProps): ReactElement {
  if (!assemblyKind) {
    return (
      <Sheet {...sheetProps} title="Add a section" subtitle="What are you looking at?">
        <AssemblyGrid onSelect={(kind) => onSelectionChange({ assemblyKind: kind })} />
      </Sheet>
    )
  }
  if (!assembly) {
    return (
      <Sheet
        {...sheetProps}
        title={ASSEMBLY_LABELS[assemblyKind]}
        subtitle="What should the report call it?"
      >
        <SectionNameForm
          suggestions={listUnusedNames(assemblyKind, sections)}
          submitLabel="Continue"
          onSubmit={(name) => onSelectionChange({ assemblyKind, assembly: name })}
        />
      </Sheet>
    )
  }
  return (
    <Sheet {...sheetProps} title={assembly} subtitle="What condition is it in?" hasList>
      <ConditionList
        assemblyKind={assemblyKind}
        onSelect={(fields) =>
          onAdd({
            id: createId(),
            assemblyKind,
            assembly,
            location: "",
            notes: "",
            quantity: null,
            ...fields,
          })
        }
      />
    </Sheet>
  )
}
