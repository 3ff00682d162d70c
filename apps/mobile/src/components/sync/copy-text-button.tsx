import { useMutation } from "@tanstack/react-query"
import type { ReactElement } from "react"

import { getErrorMessage } from "../../api/errors"
import { useServices } from "../../services/context"
import { Banner, Button } from "../ui"

export function CopyTextButton({ text }: { text: string }): ReactElement {
  const { clipboard } = useServices()
  const copy = useMutation({ mutationFn: clipboard.copyText })
  return (
    <>
      {copy.error && <Banner tone="destructive" title={getErrorMessage(copy.error)} />}
      <Button
        label={copy.isSuccess ? "Copied" : "Copy text"}
        icon={copy.isSuccess ? "check" : "copy"}
        variant="secondary"
        size="compact"
        onPress={() => copy.mutate(text)}
      />
    </>
  )
}
