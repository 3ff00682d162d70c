import type { ReactElement } from "react"
import { Pressable, type PressableProps } from "react-native"
import { useReducedMotion } from "react-native-reanimated"

import { cn } from "./class-names"

/** A button that dims and shrinks while pressed. With reduced motion it only dims. */
export function PressableScale({ className, ...props }: PressableProps): ReactElement {
  const isMotionReduced = useReducedMotion()
  return (
    <Pressable
      role="button"
      className={cn(
        !props.disabled && "active:opacity-80",
        !props.disabled && !isMotionReduced && "active:scale-97 web:transition-transform",
        className,
      )}
      {...props}
    />
  )
}
