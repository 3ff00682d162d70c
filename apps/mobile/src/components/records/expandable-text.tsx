import { type ReactElement, useState } from "react"

import { Button, Text } from "../ui"

const MAX_UNCOLLAPSED_LENGTH = 600
const PREVIEW_LENGTH = 300

/** Selectable text. A long one shows only its start until it is expanded. */
export function ExpandableText({ text }: { text: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false)
  if (text.length <= MAX_UNCOLLAPSED_LENGTH) return <Text selectable>{text}</Text>
  const preview = `${text.slice(0, PREVIEW_LENGTH).replace(/\s\S*$/, "")}…`
  return (
    <>
      <Text selectable>{isExpanded ? text : preview}</Text>
      <Button
        label={isExpanded ? "Show less" : "Show all"}
        variant="secondary"
        size="compact"
        className="self-start"
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </>
  )
}
