import { type ReactElement, type ReactNode, useState } from "react"
import { Pressable, View } from "react-native"

import type { Schemas } from "../../api/types"
import { useLeadActions } from "../../hooks/leads/use-lead-actions"
import { useToday } from "../../hooks/leads/use-today"
import { useMembers } from "../../hooks/team/use-members"
import { useSession } from "../../session/hooks"
import { Button, cn, Icon, Text, TONE_STYLES } from "../ui"
import { AssigneeSheet } from "./assignee-sheet"
import { type FollowUpStyle, getFollowUpStyle } from "./follow-up-days"
import { FollowUpSheet } from "./follow-up-sheet"

const NO_FOLLOW_UP: FollowUpStyle = { label: "Set a follow-up", tone: "neutral", icon: "calendar" }

function useAssigneeLabel(assignedToId: string | null): string {
  const { user } = useSession()
  const assignee = useMembers().data?.find(({ id }) => id === assignedToId)
  if (assignedToId === null) return "Assign to someone"
  return `Assigned to ${assignedToId === user.id ? "you" : (assignee?.name ?? "a teammate")}`
}

/** What happens next with the lead: when, and by whom. */
export function FollowUpCard({ lead }: { lead: Schemas["LeadSummary"] }): ReactElement {
  const today = useToday()
  const assigneeLabel = useAssigneeLabel(lead.assignedToId)
  const { saveChanges, completeFollowUp } = useLeadActions(lead)
  const [openSheet, setOpenSheet] = useState<"followUp" | "assignee" | null>(null)
  const { followUpOn } = lead
  return (
    <View className="border-border mx-4 mt-4 overflow-hidden rounded-lg border">
      <CardRow
        {...(followUpOn ? getFollowUpStyle(followUpOn, today) : NO_FOLLOW_UP)}
        onPress={() => setOpenSheet("followUp")}
      >
        {followUpOn ? (
          <Button
            label="Mark done"
            icon="check"
            variant="ghost"
            size="compact"
            onPress={completeFollowUp}
          />
        ) : null}
      </CardRow>
      <View className="border-border border-t" />
      <CardRow
        label={assigneeLabel}
        tone="neutral"
        icon="user"
        onPress={() => setOpenSheet("assignee")}
      />
      <FollowUpSheet
        isOpen={openSheet === "followUp"}
        onClose={() => setOpenSheet(null)}
        value={followUpOn}
        onChange={(day) => saveChanges({ followUpOn: day })}
      />
      <AssigneeSheet
        isOpen={openSheet === "assignee"}
        onClose={() => setOpenSheet(null)}
        value={lead.assignedToId}
        onChange={(assignedToId) => saveChanges({ assignedToId })}
      />
    </View>
  )
}

type CardRowProps = FollowUpStyle & { onPress: () => void; children?: ReactNode }

function CardRow({ label, tone, icon, onPress, children }: CardRowProps): ReactElement {
  const isAlert = tone !== "neutral"
  const color = isAlert ? TONE_STYLES[tone].color : "foreground"
  return (
    <View className={cn("flex-row items-center", isAlert && TONE_STYLES[tone].tintClass)}>
      <Pressable
        role="button"
        onPress={onPress}
        className="min-h-12 flex-1 flex-row items-center gap-3 px-4 py-2 active:opacity-60"
      >
        <Icon name={icon} size={18} color={color} />
        <Text color={color} className="flex-1 font-medium">
          {label}
        </Text>
        {children ? null : <Icon name="chevron-right" size={18} color="muted-foreground" />}
      </Pressable>
      {children}
    </View>
  )
}
