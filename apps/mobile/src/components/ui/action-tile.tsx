import type { ReactElement } from "react"

import { cn } from "./class-names"
import { describeControl } from "./describe-control"
import { Icon, type IconName } from "./icon"
import { PressableScale } from "./pressable-scale"
import { Spinner } from "./spinner"
import { Text } from "./text"
import { MAX_CONTROL_FONT_SCALE } from "./theme"

type ActionTileProps = {
  label: string
  icon: IconName
  onPress: () => void
  isPrimary?: boolean
  size?: "default" | "large"
  isBusy?: boolean
  /** Disables the tile and says why, such as "Needs connection". */
  disabledReason?: string
}

/** A large icon-over-label button. Tiles in one `flex-row` share its width. */
export function ActionTile({
  label,
  icon,
  onPress,
  isPrimary = false,
  size = "default",
  isBusy = false,
  disabledReason,
}: ActionTileProps): ReactElement {
  const isLarge = size === "large"
  const enabledColor = isPrimary ? "primary-foreground" : "foreground"
  const color = disabledReason ? "muted-foreground" : enabledColor
  return (
    <PressableScale
      {...describeControl(label, disabledReason)}
      aria-busy={isBusy}
      disabled={isBusy || Boolean(disabledReason)}
      onPress={() => onPress()}
      className={cn(
        "flex-1 items-center gap-1.5 rounded-lg px-0.5 py-3",
        // Top alignment keeps the icons of a row level when one label wraps.
        isLarge ? "min-h-26 justify-center" : "min-h-21 pt-4.5",
        isPrimary && !disabledReason ? "bg-primary" : "bg-muted",
      )}
    >
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} size={isLarge ? 28 : 22} color={color} />
      )}
      <Text
        variant={isLarge ? "rowTitle" : "label"}
        color={color}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="text-center"
      >
        {label}
      </Text>
      {disabledReason ? (
        <Text
          variant="caption"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="-mt-1.5 text-center"
        >
          {disabledReason}
        </Text>
      ) : null}
    </PressableScale>
  )
}
