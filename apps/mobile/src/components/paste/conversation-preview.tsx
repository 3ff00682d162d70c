import { type ReactElement, useState } from "react"

import { Button, ListRow, Sheet, Text } from "../ui"

const PREVIEW_LENGTH = 120

type ConversationPreviewProps = { text: string; onEdit: () => void }

/** The start of the pasted text, which opens whole for checking the fields against it. */
export function ConversationPreview({ text, onEdit }: ConversationPreviewProps): ReactElement {
  const [sheetState, setSheetState] = useState<"closed" | "open" | "closedForEditing">("closed")
  return (
    <>
      <ListRow
        icon="message-square"
        title="Conversation"
        subtitle={text.trim().slice(0, PREVIEW_LENGTH).replace(/\s+/g, " ")}
        subtitleLineCount={1}
        hasChevron
        className="rounded-lg border"
        onPress={() => setSheetState("open")}
      />
      <Sheet
        title="Conversation"
        isOpen={sheetState === "open"}
        onClose={() => setSheetState("closed")}
        onClosed={sheetState === "closedForEditing" ? onEdit : undefined}
        contentClassName="px-4"
        footer={
          <Button
            label="Edit conversation"
            variant="outline"
            onPress={() => setSheetState("closedForEditing")}
          />
        }
      >
        <Text selectable>{text}</Text>
      </Sheet>
    </>
  )
}
