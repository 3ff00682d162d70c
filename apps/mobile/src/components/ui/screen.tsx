import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from "react"
import { type ScrollViewProps, View, type ViewProps } from "react-native"
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { cn } from "./class-names"
import { Header, type HeaderProps } from "./header"

/** What every screen shows under its header. The app provides the Offline bar. */
export const ScreenBannerContext = createContext<ReactNode>(null)

type ScreenBack = {
  goBack: () => void
  /** The split view shows the list that Back leads to, so the header needs no arrow. */
  isDestinationVisible: boolean
}

/** The navigator provides it wherever there is a screen to return to. */
export const ScreenBackContext = createContext<ScreenBack | null>(null)

/** The navigator provides it on a record's screen, to name the browser's page after the record. */
export const PageTitleContext = createContext<((pageTitle: string) => void) | null>(null)

const READABLE_WIDTH_CLASS = "w-full max-w-3xl self-center"
const FOCUSED_FIELD_MARGIN = 40
const MIN_TOP_PADDING = 8
const FILL_STYLE = { flex: 1 }

export type ScreenProps = Partial<HeaderProps> & {
  /** The browser's page title, where `title` does not name the record. */
  pageTitle?: string
  /** The bottom action bar's content. It stays above the keyboard and the home bar. */
  footer?: ReactNode
  children?: ReactNode
}

/** A screen whose children fill the body and scroll by themselves, such as a list or a map. */
export function Screen({
  footer,
  isFullWidth = false,
  children,
  ...headerProps
}: ScreenProps & { isFullWidth?: boolean }): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <ScreenFrame {...headerProps}>
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        keyboardVerticalOffset={-insets.bottom}
        style={FILL_STYLE}
      >
        <View className={cn("flex-1", !isFullWidth && READABLE_WIDTH_CLASS)}>{children}</View>
        <Footer>{footer}</Footer>
      </KeyboardAvoidingView>
    </ScreenFrame>
  )
}

type ScrollScreenProps = ScreenProps &
  Pick<ScrollViewProps, "refreshControl"> & { contentClassName?: string }

/** A screen that scrolls its children, and keeps the focused field above the keyboard. */
export function ScrollScreen({
  footer,
  contentClassName,
  refreshControl,
  children,
  ...headerProps
}: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  return (
    <ScreenFrame {...headerProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={FILL_STYLE}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className={cn("grow pb-6", READABLE_WIDTH_CLASS, contentClassName)}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </Footer>
      </KeyboardStickyView>
    </ScreenFrame>
  )
}

/** A ScrollScreen with a form's gutter and field spacing. */
export function FormScreen({ contentClassName, ...props }: ScrollScreenProps): ReactElement {
  return <ScrollScreen contentClassName={cn("gap-4 px-4 pt-2", contentClassName)} {...props} />
}

function ScreenFrame({
  title,
  pageTitle = title,
  onBack,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets()
  const banner = use(ScreenBannerContext)
  const back = use(ScreenBackContext)
  const setPageTitle = use(PageTitleContext)
  useEffect(() => {
    if (pageTitle) setPageTitle?.(pageTitle)
  }, [pageTitle, setPageTitle])

  const isArrowRedundant = back?.isDestinationVisible && headerProps.leading !== "close"
  const goBack = isArrowRedundant ? undefined : back?.goBack
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: Math.max(insets.top, MIN_TOP_PADDING),
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {title !== undefined && <Header title={title} onBack={onBack ?? goBack} {...headerProps} />}
      <View className={READABLE_WIDTH_CLASS}>{banner}</View>
      {children}
    </View>
  )
}

function Footer({ children, onLayout }: Pick<ViewProps, "children" | "onLayout">): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <View className="bg-background" style={{ paddingBottom: insets.bottom }}>
      {children ? (
        <View onLayout={onLayout} className="border-t border-border">
          <View className={cn("gap-2 px-4 py-3", READABLE_WIDTH_CLASS)}>{children}</View>
        </View>
      ) : null}
    </View>
  )
}
