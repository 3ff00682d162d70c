import { type ReactElement, useState } from "react"

import { getErrorMessage } from "../../api/errors"
import { Banner, EmptyState, IconTile, ListRow, SearchField } from "../ui"
import { RecordList } from "./record-list"

export type PickerAddOption = {
  label: string
  description: string
  /** Why the typed text cannot become a record. */
  disabledReason?: string
  add: () => Promise<void>
}

type RecordPickerProps<Item> = {
  query: string
  onChangeQuery: (query: string) => void
  placeholder: string
  records: readonly Item[]
  renderRow: (record: Item) => ReactElement
  /** Makes a record of the typed text. It follows the matches, so that they are seen first. */
  addOption: PickerAddOption | undefined
  /** Other records that the typed text could become, listed before `addOption`. */
  suggestedOptions?: PickerAddOption[]
  emptyMessage: string
}

/** The body of a picker's sheet: search, the matches, and a row that adds the typed text. */
export function RecordPicker<Item extends { id: string }>({
  query,
  onChangeQuery,
  placeholder,
  records,
  renderRow,
  addOption,
  suggestedOptions = [],
  emptyMessage,
}: RecordPickerProps<Item>): ReactElement {
  const [isAdding, setIsAdding] = useState(false)
  const [error, setError] = useState<string>()

  function addRecord(option: PickerAddOption): void {
    setIsAdding(true)
    option.add().catch((addError: unknown) => {
      setError(getErrorMessage(addError))
      setIsAdding(false)
    })
  }

  return (
    <>
      <SearchField
        value={query}
        onChangeText={onChangeQuery}
        placeholder={placeholder}
        className="mx-4 mb-2"
      />
      {error ? <Banner tone="destructive" title={error} className="mx-4 mb-2" /> : null}
      <RecordList
        records={records}
        renderRow={renderRow}
        filterKey={query}
        emptyState={
          query ? null : (
            <EmptyState icon="search" title="Nothing to choose yet" message={emptyMessage} />
          )
        }
        footer={
          <>
            {(addOption ? [...suggestedOptions, addOption] : []).map((option) => (
              <ListRow
                key={option.label + option.description}
                title={option.label}
                subtitle={option.description}
                leading={<IconTile icon="plus" />}
                disabledReason={isAdding ? "Saving…" : option.disabledReason}
                onPress={() => addRecord(option)}
              />
            ))}
          </>
        }
      />
    </>
  )
}
