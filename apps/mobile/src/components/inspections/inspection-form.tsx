import { FlashList } from "@shopify/flash-list"
import { type Finding, MAX_INSPECTION_FINDING_COUNT } from "@wythe/domain/inspections"
import { type ReactElement, useState } from "react"
import { ScrollView, View } from "react-native"

import { useInspectionActions } from "../../hooks/inspections/use-inspection-actions"
import { useStreetAddress } from "../../hooks/inspections/use-street-address"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useAppNavigation } from "../../navigation/hooks"
import type { Inspection } from "../../sync/entities/inspection"
import { Button, IconButton, joinDetails, Screen, Sheet, Text, useConfirm, useToast } from "../ui"
import { AddFindingSheet } from "./add-finding-sheet"
import { AssemblyGrid } from "./assembly-grid"
import { CompleteSheet } from "./complete-sheet"
import { InspectionSection } from "./inspection-section"
import { RejectionNotice } from "./rejection-notice"
import { SectionNameForm } from "./section-name-form"
import { type Assembly, groupFindings, listUnusedNames, type Section } from "./sections"

export function InspectionForm({ inspection }: { inspection: Inspection }): ReactElement {
  const navigation = useAppNavigation()
  const confirm = useConfirm()
  const showToast = useToast()
  const showError = useErrorToast()
  const streetAddress = useStreetAddress(inspection.propertyId)
  const { saveFindings, deleteDraft } = useInspectionActions(inspection)
  const [openSheet, setOpenSheet] = useState<"add" | "rename" | "complete" | null>(null)
  const [selection, setSelection] = useState<Partial<Assembly>>({})
  const sections = groupFindings(inspection.findings)
  const selectedSection = sections.find((section) => section.assembly === selection.assembly)

  function closeSheet(): void {
    setOpenSheet(null)
  }

  function openFinding(findingId: string): void {
    navigation.navigate("Finding", { inspectionId: inspection.id, findingId })
  }

  function startAdding(initialSelection: Partial<Assembly>): void {
    if (inspection.findings.length >= MAX_INSPECTION_FINDING_COUNT) {
      showToast({
        message: `An inspection holds up to ${MAX_INSPECTION_FINDING_COUNT} conditions.`,
        isError: true,
      })
      return
    }
    setSelection(initialSelection)
    setOpenSheet("add")
  }

  function startRenaming(section: Section): void {
    setSelection(section)
    setOpenSheet("rename")
  }

  function addFinding(finding: Finding): void {
    closeSheet()
    void saveFindings([finding]).then(() => openFinding(finding.id), showError)
  }

  function renameSection({ findings }: Section, assembly: string): void {
    closeSheet()
    void saveFindings(findings.map((finding) => ({ ...finding, assembly }))).catch(showError)
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Delete this draft?",
      message: "Its conditions and photos are deleted too. This can’t be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    })
    if (!isConfirmed) return
    await deleteDraft()
    navigation.popTo("PropertyDetail", { propertyId: inspection.propertyId })
  }

  return (
    <Screen
      title="Inspection"
      pageTitle={joinDetails(streetAddress, "Inspection")}
      subtitle={joinDetails(streetAddress, "Draft")}
      actions={
        <IconButton
          icon="trash-2"
          accessibilityLabel="Delete draft"
          onPress={() => void confirmDeletion().catch(showError)}
        />
      }
      footer={
        sections.length > 0 && (
          <View className="flex-row gap-2">
            <Button
              label="Add section"
              icon="plus"
              variant="outline"
              className="flex-1 px-2"
              onPress={() => startAdding({})}
            />
            <Button
              label="Complete"
              icon="check"
              className="flex-1 px-2"
              onPress={() => setOpenSheet("complete")}
            />
          </View>
        )
      }
    >
      <RejectionNotice id={inspection.id} className="mx-4 mb-2" />
      {sections.length === 0 ? (
        <ScrollView contentContainerClassName="pb-6">
          <View className="gap-1 px-4 pt-4 pb-3">
            <Text variant="heading" headingLevel={2}>
              What are you looking at first?
            </Text>
            <Text color="muted-foreground">
              Each part of the building becomes a section of the report. Everything saves as you go.
            </Text>
          </View>
          <AssemblyGrid onSelect={(assemblyKind) => startAdding({ assemblyKind })} />
        </ScrollView>
      ) : (
        <FlashList
          data={sections}
          keyExtractor={(section) => section.assembly}
          renderItem={({ item: section }) => (
            <InspectionSection
              inspection={inspection}
              section={section}
              onRename={() => startRenaming(section)}
              onAddFinding={() => startAdding(section)}
              onOpenFinding={openFinding}
            />
          )}
        />
      )}
      <AddFindingSheet
        isOpen={openSheet === "add"}
        onClose={closeSheet}
        selection={selection}
        onSelectionChange={setSelection}
        sections={sections}
        onAdd={addFinding}
      />
      <Sheet
        isOpen={openSheet === "rename"}
        onClose={closeSheet}
        title="Rename section"
        subtitle={selection.assembly}
      >
        {selectedSection && (
          <SectionNameForm
            suggestions={listUnusedNames(selectedSection.assemblyKind, sections)}
            initialName={selectedSection.assembly}
            submitLabel="Save name"
            onSubmit={(name) => renameSection(selectedSection, name)}
          />
        )}
      </Sheet>
      <CompleteSheet
        inspection={inspection}
        isOpen={openSheet === "complete"}
        onClose={closeSheet}
      />
    </Screen>
  )
}
