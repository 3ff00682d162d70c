import { zodResolver } from "@hookform/resolvers/zod"
import { formatPhoneNumber } from "@wythe/domain/phone"
import { requiredPhoneSchema } from "@wythe/domain/texting"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"
import { z } from "zod"

import { useSendTestText } from "../../hooks/texting/use-texting-settings"
import { SaveFooter } from "../connections/save-footer"
import { PhoneField } from "../leads/phone-field"
import { Banner, Sheet, type SheetProps } from "../ui"

const formSchema = z.object({ phone: requiredPhoneSchema })

export function TestTextSheet(sheetProps: Pick<SheetProps, "isOpen" | "onClose">): ReactElement {
  const test = useSendTestText()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { phone: "" },
  })
  const submitForm = handleSubmit(({ phone }) => test.mutate(phone))
  return (
    <Sheet
      {...sheetProps}
      onClosed={test.reset}
      title="Send a test"
      subtitle="Use your own phone, then reply to check incoming texts."
      contentClassName="gap-4 px-4 pt-2"
      footer={
        <SaveFooter label="Send test text" mutation={test} onPress={() => void submitForm()} />
      }
    >
      <PhoneField control={control} name="phone" label="Your mobile number" autoFocus />
      {test.isSuccess && (
        <Banner
          tone="success"
          title="The gateway accepted the test"
          message={`It should reach ${formatPhoneNumber(test.variables)} shortly.`}
        />
      )}
    </Sheet>
  )
}
