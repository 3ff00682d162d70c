import { ROLE_LABELS } from "@wythe/domain/accounts"
import { MAX_TEMPLATE_COUNT } from "@wythe/domain/texting"
import type { ReactElement } from "react"

import { useUpdateMember } from "../../hooks/team/use-member-mutations"
import { useMembers } from "../../hooks/team/use-members"
import { useTextTemplates } from "../../hooks/texting/use-text-templates"
import { useAppNavigation } from "../../navigation/hooks"
import { QueryPlaceholder } from "../account/query-placeholder"
import { RemoteSwitchRow } from "../connections/remote-switch-row"
import { ListRow, ListSection, Text } from "../ui"

export function SendersSection(): ReactElement {
  const members = useMembers()
  const { mutateAsync: updateMember } = useUpdateMember()
  return (
    <ListSection title="Who can send">
      {!members.data && <QueryPlaceholder query={members} />}
      {members.data
        ?.filter(({ role }) => role !== "reviewer")
        .map(({ id, name, role, canSendTexts }) => (
          <RemoteSwitchRow
            key={id}
            label={name}
            description={ROLE_LABELS[role]}
            value={canSendTexts}
            onSave={(isAllowed) => updateMember({ id, canSendTexts: isAllowed })}
          />
        ))}
    </ListSection>
  )
}

export function TemplatesSection(): ReactElement {
  const templates = useTextTemplates()
  const navigation = useAppNavigation()
  const canAdd = templates.data !== undefined && templates.data.length < MAX_TEMPLATE_COUNT
  return (
    <ListSection
      title="Templates"
      action={
        canAdd
          ? { label: "Add template", onPress: () => navigation.navigate("TextTemplate") }
          : undefined
      }
    >
      {!templates.data && <QueryPlaceholder query={templates} />}
      {templates.data?.length === 0 && (
        <Text variant="secondary" className="px-4 pb-4">
          Save the texts that your crew writes most often.
        </Text>
      )}
      {templates.data?.map(({ name, body }) => (
        <ListRow
          key={name}
          title={name}
          subtitle={body}
          hasChevron
          onPress={() => navigation.navigate("TextTemplate", { name })}
        />
      ))}
    </ListSection>
  )
}
