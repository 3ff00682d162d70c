import { leadNameSchema, optionalPhoneSchema } from "@wythe/domain/leads"
import { type ReactElement, useState } from "react"

import { useLeadByPhone } from "../../hooks/leads/use-lead-by-phone"
import { useLeadMutations } from "../../hooks/leads/use-lead-mutations"
import { useLeadSearch } from "../../hooks/leads/use-lead-search"
import { type PickerAddOption, RecordPicker } from "../records/record-picker"
import { Sheet } from "../ui"
import { CompactLeadRow } from "./lead-row"

const LETTER_PATTERN = /\p{L}/u

type LeadPickerProps = {
  isOpen: boolean
  onClose: () => void
  onSelect: (leadId: string) => void
  title?: string
}

/** Chooses a lead, or adds one from the typed name or number. Closes itself after `onSelect`. */
export function LeadPicker({
  onSelect,
  title = "Choose a lead",
  ...sheetProps
}: LeadPickerProps): ReactElement {
  return (
    <Sheet {...sheetProps} title={title} hasList>
      <LeadPickerBody
        onSelect={(leadId) => {
          onSelect(leadId)
          sheetProps.onClose()
        }}
      />
    </Sheet>
  )
}

function LeadPickerBody({ onSelect }: Pick<LeadPickerProps, "onSelect">): ReactElement {
  const [query, setQuery] = useState("")
  const leads = useLeadSearch(query)
  const phoneMatch = useLeadByPhone(query)
  const { createLead } = useLeadMutations()

  const text = query.trim()
  const isName = LETTER_PATTERN.test(text)
  const schema = isName ? leadNameSchema : optionalPhoneSchema
  const addOption: PickerAddOption = {
    label: `Add “${text}”`,
    description: "New prospect",
    disabledReason: schema.safeParse(text).error?.issues[0]?.message,
    add: async () =>
      onSelect(
        await createLead({ source: "phone", ...(isName ? { name: text } : { phone: text }) }),
      ),
  }

  return (
    <RecordPicker
      query={query}
      onChangeQuery={setQuery}
      placeholder="Search or type a name or number"
      records={leads}
      renderRow={(lead) => <CompactLeadRow lead={lead} onPress={() => onSelect(lead.id)} />}
      addOption={text && !phoneMatch ? addOption : undefined}
      emptyMessage="Type a name or a phone number to add your first lead."
    />
  )
}
