import { cva, type VariantProps } from "class-variance-authority"
import type { ReactElement } from "react"
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"

import { cn } from "./class-names"
import { TEXT_COLOR_CLASSES, type TextColor } from "./theme"

const textVariants = cva("min-w-0 text-foreground", {
  variants: {
    variant: {
      display: "font-bold text-[40px] leading-[48px] tracking-tight",
      heading: "font-semibold text-xl",
      title: "font-bold text-lg",
      rowTitle: "font-semibold text-md",
      strong: "font-semibold text-base",
      body: "font-normal text-base",
      label: "font-semibold text-sm",
      secondary: "font-normal text-sm text-muted-foreground",
      caption: "font-normal text-xs text-muted-foreground",
      overline: "font-semibold text-xs tracking-wide text-muted-foreground uppercase",
    },
  },
  defaultVariants: { variant: "body" },
})

export type TextProps = NativeTextProps &
  VariantProps<typeof textVariants> & { color?: TextColor; headingLevel?: 1 | 2 | 3 }

export function Text({
  variant,
  color,
  headingLevel,
  className,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      role={headingLevel ? "heading" : undefined}
      aria-level={headingLevel}
      maxFontSizeMultiplier={2}
      className={cn(textVariants({ variant }), color && TEXT_COLOR_CLASSES[color], className)}
      {...props}
    />
  )
}
