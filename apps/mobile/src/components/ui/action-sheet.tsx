import { type ReactElement, useRef } from "react"

import { IconTile } from "./avatar"
import type { IconName } from "./icon"
import { ListRow } from "./list-row"
import { Sheet, type SheetProps } from "./sheet"
import type { Tone } from "./theme"

export type SheetAction = {
  label: string
  icon: IconName
  description?: string
  /** Colors the icon. */
  tone?: Tone
  isDestructive?: boolean
  disabledReason?: string
  onPress: () => void
}

type ActionSheetProps = Pick<SheetProps, "isOpen" | "onClose" | "title" | "subtitle"> & {
  actions: readonly SheetAction[]
}

/** A menu. The chosen action runs once the sheet has closed, so what it opens can take focus. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const chosenActionRef = useRef<SheetAction>(null)

  function runChosenAction(): void {
    chosenActionRef.current?.onPress()
    chosenActionRef.current = null
  }

  return (
    <Sheet {...sheetProps} onClosed={runChosenAction}>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.description}
          accessibilityLabel={action.label}
          leading={
            <IconTile
              icon={action.icon}
              tone={action.isDestructive ? "destructive" : action.tone}
            />
          }
          isDestructive={action.isDestructive}
          disabledReason={action.disabledReason}
          hasDivider={false}
          className="py-2.5"
          onPress={() => {
            chosenActionRef.current = action
            sheetProps.onClose()
          }}
        />
      ))}
    </Sheet>
  )
}
