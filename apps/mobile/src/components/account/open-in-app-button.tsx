import { APP_URL_PREFIX } from "@wythe/domain/accounts"
import type { ReactElement } from "react"
import { Platform } from "react-native"

import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useServices } from "../../services/context"
import { Button, useBreakpoints } from "../ui"

type OpenInAppButtonProps = { path: string; params: Record<string, string> }

/** Continues a mailed link in the app. Mail programs often drop the mail's own link to the app. */
export function OpenInAppButton({ path, params }: OpenInAppButtonProps): ReactElement | null {
  const { externalLinks } = useServices()
  const { isWide } = useBreakpoints()
  const showError = useErrorToast()
  if (Platform.OS !== "web" || isWide) return null

  const url = `${APP_URL_PREFIX}${path}?${new URLSearchParams(params).toString()}`
  return (
    <Button
      label="Open in the Wythe app"
      icon="smartphone"
      variant="outline"
      onPress={() => void externalLinks.openUrl(url).catch(showError)}
    />
  )
}
