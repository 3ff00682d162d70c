import { useAppNavigation } from "../../navigation/hooks"
import { useSessionState } from "../../session/hooks"

const HOME_SCREENS = { signedOut: "SignIn", noCompany: "NoCompany", signedIn: "Tabs" } as const

/** The way out of a screen that a mailed link can open with nothing under it. */
export function useLeaveToHome(): { label: string; onPress: () => void } {
  const navigation = useAppNavigation()
  const { status } = useSessionState()
  return {
    label: status === "signedOut" ? "Go to sign-in" : "Back to Wythe",
    onPress: () => navigation.reset({ routes: [{ name: HOME_SCREENS[status] }] }),
  }
}
