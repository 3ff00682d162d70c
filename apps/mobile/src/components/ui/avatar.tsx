import type { ReactElement } from "react"
import { View } from "react-native"

import { cn } from "./class-names"
import { Icon, type IconName } from "./icon"
import { Text } from "./text"
import { type Tone, TONE_STYLES } from "./theme"

const LETTER_PATTERN = /\p{L}/u

function getInitials(name: string): string {
  const letters = name.split(" ").flatMap((word) => word.match(LETTER_PATTERN) ?? [])
  const lastLetter = letters.length > 1 ? letters.at(-1) : ""
  return `${letters[0] ?? ""}${lastLetter}`.toUpperCase()
}

/** The initials of `name`, or a person icon when it has no letters. */
export function Avatar({ name }: { name: string }): ReactElement {
  const initials = getInitials(name)
  return (
    <View aria-hidden className="size-11 items-center justify-center rounded-full bg-muted">
      {initials ? (
        <Text variant="label" allowFontScaling={false} className="text-[15px]">
          {initials}
        </Text>
      ) : (
        <Icon name="user" />
      )}
    </View>
  )
}

type IconTileProps = { icon: IconName; tone?: Tone; className?: string }

/** An icon on a tinted square, to lead a row. */
export function IconTile({ icon, tone = "neutral", className }: IconTileProps): ReactElement {
  const { color, tintClass } = TONE_STYLES[tone]
  return (
    <View className={cn("size-11 items-center justify-center rounded-md", tintClass, className)}>
      <Icon name={icon} color={tone === "neutral" ? "foreground" : color} />
    </View>
  )
}
