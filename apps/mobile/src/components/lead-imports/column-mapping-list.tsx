import { IMPORT_FIELD_LABELS, IMPORT_FIELDS, type ImportField } from "@wythe/domain/lead-imports"
import { type ReactElement, useState } from "react"
import { ScrollView, View } from "react-native"

import type { Schemas } from "../../api/types"
import { cn, createOptions, Icon, ListRow, OptionSheet, Text } from "../ui"

const FIELD_OPTIONS = createOptions(IMPORT_FIELDS, IMPORT_FIELD_LABELS)

type ColumnMappingListProps = {
  columns: Schemas["ImportColumn"][]
  columnMapping: ImportField[]
  onChange: (columnIndex: number, field: ImportField) => void
}

/** One row per column that holds anything. Contact apps export dozens of empty ones. */
export function ColumnMappingList({
  columns,
  columnMapping,
  onChange,
}: ColumnMappingListProps): ReactElement {
  const [editedIndex, setEditedIndex] = useState(0)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const getTitle = (index: number): string => columns[index]?.header || `Column ${index + 1}`

  return (
    <>
      <ScrollView>
        <View className="border-border gap-1 border-b px-4 py-3">
          <Text variant="heading" headingLevel={2}>
            Check the columns
          </Text>
          <Text color="muted-foreground">Tap a column to change what it holds.</Text>
        </View>
        {columns.map(({ sampleValues }, index) => {
          if (sampleValues.length === 0) return null
          const field = columnMapping[index] ?? "ignore"
          return (
            <ListRow
              key={index}
              title={getTitle(index)}
              subtitle={sampleValues.join(", ")}
              subtitleLineCount={1}
              accessibilityLabel={`${getTitle(index)}: ${IMPORT_FIELD_LABELS[field]}`}
              trailing={<FieldChip field={field} />}
              onPress={() => {
                setEditedIndex(index)
                setIsSheetOpen(true)
              }}
            />
          )
        })}
      </ScrollView>
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={getTitle(editedIndex)}
        subtitle={columns[editedIndex]?.sampleValues[0]}
        options={FIELD_OPTIONS}
        value={columnMapping[editedIndex] ?? null}
        onChange={(field) => onChange(editedIndex, field)}
      />
    </>
  )
}

function FieldChip({ field }: { field: ImportField }): ReactElement {
  const isSkipped = field === "ignore"
  const color = isSkipped ? "muted-foreground" : "foreground"
  return (
    <View
      className={cn(
        "min-h-10 w-36 flex-row items-center gap-1 rounded-md border px-3",
        isSkipped ? "border-input border-dashed" : "border-muted bg-muted",
      )}
    >
      <Text variant="label" color={color} className={cn("flex-1", isSkipped && "font-normal")}>
        {IMPORT_FIELD_LABELS[field]}
      </Text>
      <Icon name="chevron-down" size={16} color={color} />
    </View>
  )
}
