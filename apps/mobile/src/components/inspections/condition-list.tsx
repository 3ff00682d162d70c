import { FlashList } from "@shopify/flash-list"
import { type AssemblyKind, type Condition, listConditionGroups } from "@wythe/domain/conditions"
import { getConditionFields, MAX_FINDING_LINE_LENGTH } from "@wythe/domain/inspections"
import { type ReactElement, useState } from "react"

import { FindingBadge } from "../reports/severity-badges"
import { ListRow, SearchField, SectionHeading } from "../ui"

export type ConditionFields = ReturnType<typeof getConditionFields>

type ConditionListProps = {
  assemblyKind: AssemblyKind
  onSelect: (fields: ConditionFields) => void
}

/** A string is a group's title. */
function listItems(assemblyKind: AssemblyKind, query: string): (string | Condition)[] {
  return listConditionGroups(assemblyKind).flatMap((group) => {
    const conditions = group.conditions.filter(({ title }) =>
      `${group.title} ${title}`.toLowerCase().includes(query.toLowerCase()),
    )
    return conditions.length > 0 ? [group.title, ...conditions] : []
  })
}

/** The condition catalog for one kind of assembly. It scrolls by itself, as in a Sheet with `hasList`. */
export function ConditionList({ assemblyKind, onSelect }: ConditionListProps): ReactElement {
  const [searchText, setSearchText] = useState("")
  const query = searchText.trim()
  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder="Search conditions"
        className="mx-4"
      />
      <FlashList
        data={listItems(assemblyKind, query)}
        keyExtractor={(item) => (typeof item === "string" ? item : item.code)}
        getItemType={(item) => typeof item}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) =>
          typeof item === "string" ? (
            <SectionHeading title={item} className="pb-0" />
          ) : (
            <ListRow
              title={item.title}
              trailing={item.severity && <FindingBadge finding={getConditionFields(item)} />}
              onPress={() => onSelect(getConditionFields(item))}
            />
          )
        }
        ListFooterComponent={
          <ListRow
            icon="edit-3"
            title={query ? `Use “${query}”` : "Something else"}
            subtitle="Describe it in your own words"
            hasDivider={false}
            onPress={() =>
              onSelect({
                conditionCode: null,
                title: query.slice(0, MAX_FINDING_LINE_LENGTH),
                severity: null,
                repair: "",
                quantityUnit: null,
              })
            }
          />
        }
      />
    </>
  )
}
