import { useIsFocused } from "@react-navigation/native"
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack"
import type { ReactElement, ReactNode } from "react"
import { Platform, View } from "react-native"

import { cn } from "../components/ui"

/**
 * On the web the stack gives a covered screen `display: none`, where a FlashList measures its rows
 * as zero high and renders all of them. Under a transparent modal the screen keeps its layout.
 */
export const SCENE_PRESENTATION: NativeStackNavigationOptions["presentation"] =
  Platform.OS === "web" ? "transparentModal" : "card"

/** Hides a covered screen from sight and from keyboard focus on the web, and keeps its layout. */
export function SceneVisibility({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused()
  return <View className={cn("flex-1", !isFocused && "web:invisible")}>{children}</View>
}
