import { type ReactElement, useState } from "react"

import { useSetupSteps } from "../../hooks/setup/use-setup-steps"
import { usePreference } from "../../hooks/sync/use-stored-value"
import { useAppNavigation } from "../../navigation/hooks"
import { ActionSheet, Banner, type SheetAction } from "../ui"

/** Leads an admin through the first settings, until they are done or the admin hides it. */
export function SetupGuide(): ReactElement | null {
  const navigation = useAppNavigation()
  const steps = useSetupSteps() ?? []
  const [isHidden, setIsHidden] = usePreference("setup.isHidden", false)
  const [isOpen, setIsOpen] = useState(false)
  const doneCount = steps.filter((step) => step.isDone).length
  if (isHidden || doneCount === steps.length) return null

  const progress = `${doneCount} of ${steps.length} steps done`
  const actions: SheetAction[] = [
    ...steps.map(({ screen, title, benefit, isDone }): SheetAction => ({
      label: title,
      description: isDone ? "Done" : benefit,
      icon: isDone ? "check-circle" : "circle",
      tone: isDone ? "success" : "neutral",
      onPress: () => navigation.navigate(screen),
    })),
    {
      label: "Hide this guide",
      description: "These settings stay under More",
      icon: "eye-off",
      onPress: () => setIsHidden(true),
    },
  ]
  return (
    <>
      <Banner
        tone="info"
        icon="flag"
        title="Finish setting up"
        message={progress}
        onPress={() => setIsOpen(true)}
        className="mx-4 my-2"
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Set up Wythe"
        subtitle={progress}
        actions={actions}
      />
    </>
  )
}
