import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular"
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium"
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold"
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold"
import Feather from "@expo/vector-icons/Feather"
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons"
import { useFonts } from "expo-font"
import * as SplashScreen from "expo-splash-screen"
import { StatusBar } from "expo-status-bar"
import { type ReactElement, type ReactNode, useEffect } from "react"
import { View } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { reportAppTouch } from "../../services/system-screen"
import { ConfirmProvider } from "./confirm-dialog"
import { ToastProvider } from "./toast"
import { WindowInsetsProvider } from "./window-insets"

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Feather.font,
  ...MaterialCommunityIcons.font,
}

void SplashScreen.preventAutoHideAsync()

/** Everything that the component kit needs. Keeps the splash screen up until the fonts load. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS)
  // After a font error the app still starts, in the system font.
  const isReady = areFontsLoaded || fontError !== null

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  if (!isReady) return null
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <WindowInsetsProvider>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <View className="flex-1 bg-background" onTouchStart={reportAppTouch}>
              <ConfirmProvider>
                <ToastProvider>{children}</ToastProvider>
              </ConfirmProvider>
            </View>
          </KeyboardProvider>
        </WindowInsetsProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
