import { type ReactElement, useEffect, useRef, useState } from "react"
import { ScrollView, View } from "react-native"

import { useToolForm } from "../../hooks/tools/use-tool-form"
import { getFieldChoice, getFieldText } from "../../tools/evaluate"
import { formatCalculation } from "../../tools/format"
import type { Tool, ToolField } from "../../tools/types"
import { ArticleLink } from "../library/article-link"
import { cn, IconButton, Screen } from "../ui"
import { Keypad } from "./keypad"
import { ResultActions } from "./result-actions"
import { ResultCard } from "./result-card"
import { ResultSummary } from "./result-summary"
import { ChoiceInput, NumberInput } from "./tool-fields"

const ACTIVE_FIELD_MARGIN = 12

export function ToolView({ tool }: { tool: Tool }): ReactElement {
  const form = useToolForm(tool)
  const { fields, inputs, result, activeField } = form
  const scrollRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)
  const activeFieldRef = useRef<View>(null)
  const [viewportHeight, setViewportHeight] = useState(0)
  const activeName = activeField?.name
  const activeError = activeName && form.errors[activeName]

  // The keypad is not a system keyboard, so nothing else scrolls the field clear of it.
  useEffect(() => {
    if (!contentRef.current) return
    activeFieldRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      scrollRef.current?.scrollTo({
        y: Math.max(0, y + height + ACTIVE_FIELD_MARGIN - viewportHeight),
      })
    })
  }, [activeName, activeError, viewportHeight])

  function renderField(field: ToolField): ReactElement {
    const onChange = (text: string): void => form.changeInput(field.name, text)
    if (field.kind === "choice") {
      return (
        <ChoiceInput
          key={field.name}
          field={field}
          value={String(getFieldChoice(field, inputs))}
          onChange={onChange}
        />
      )
    }
    const isActive = field.name === activeName
    return (
      <NumberInput
        key={field.name}
        ref={isActive ? activeFieldRef : undefined}
        field={field}
        text={getFieldText(field, inputs)}
        error={form.errors[field.name]}
        isActive={isActive}
        onChangeText={onChange}
        onFocus={() => form.activateField(field)}
        onSubmit={form.activateNextField}
      />
    )
  }

  const footer = (
    <>
      <View
        className={cn("flex-row flex-wrap items-center justify-end gap-2", activeField && "-my-2")}
      >
        <ResultSummary result={result} />
        {activeField ? (
          <IconButton
            icon="chevron-down"
            accessibilityLabel="Hide keypad"
            onPress={form.closeKeypad}
          />
        ) : (
          <ResultActions
            text={result && formatCalculation({ title: tool.title, fields, inputs, result })}
          />
        )}
      </View>
      {activeField && (
        <Keypad
          kind={activeField.keypad}
          onPressKey={form.pressKey}
          nextLabel={form.hasNextField ? "Next" : "Done"}
          onNext={form.activateNextField}
        />
      )}
    </>
  )

  return (
    <Screen
      title={tool.title}
      actions={
        <IconButton icon="rotate-ccw" accessibilityLabel="Reset" onPress={form.resetInputs} />
      }
      footer={footer}
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="always"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      >
        <View ref={contentRef} className="gap-4 px-4 pt-2 pb-6">
          <View
            aria-hidden
            className={cn("aspect-[358/144] w-full max-w-lg self-center", !result && "opacity-30")}
          >
            {form.diagram}
          </View>
          <View className="flex-row flex-wrap gap-3">{fields.map(renderField)}</View>
          {result && <ResultCard result={result} />}
          <ArticleLink slug={result?.articleSlug ?? tool.articleSlug} />
        </View>
      </ScrollView>
    </Screen>
  )
}
