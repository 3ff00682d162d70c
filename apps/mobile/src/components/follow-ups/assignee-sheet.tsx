import type { ReactElement } from "react"

import { useMembers } from "../../hooks/team/use-members"
import { useSession } from "../../session/hooks"
import { OptionSheet } from "../ui"

const NOBODY = ""

type AssigneeSheetProps = {
  isOpen: boolean
  onClose: () => void
  value: string | null
  onChange: (assignedToId: string | null) => void
}

export function AssigneeSheet({
  value,
  onChange,
  ...sheetProps
}: AssigneeSheetProps): ReactElement {
  const { user } = useSession()
  const { data: members, isLoading } = useMembers()
  const otherMembers = (members ?? []).filter(
    ({ id, role }) => id !== user.id && role !== "reviewer",
  )
  const missingTeamNotice = isLoading
    ? "Loading your team…"
    : "The rest of your team needs a connection"
  return (
    <OptionSheet
      {...sheetProps}
      title="Assign to"
      subtitle={members ? undefined : missingTeamNotice}
      options={[
        { value: user.id, label: "Me", description: user.name },
        ...otherMembers.map(({ id, name }) => ({ value: id, label: name })),
        { value: NOBODY, label: "Nobody" },
      ]}
      value={value ?? NOBODY}
      onChange={(id) => onChange(id === NOBODY ? null : id)}
    />
  )
}
