import { type ReactElement, useEffect, useState } from "react"
import { BackHandler, Platform } from "react-native"

import { useToast } from "../../components/ui"
import { evaluateTool, getFieldText, type ToolEvaluation } from "../../tools/evaluate"
import { applyKeypadKey, type KeypadKey } from "../../tools/keypad"
import type { NumberField, Tool, ToolInputs } from "../../tools/types"
import { usePreference } from "../sync/use-stored-value"

const NO_INPUTS: ToolInputs = {}

type ToolForm = ToolEvaluation & {
  inputs: ToolInputs
  /** The result's diagram, or the last one while a field is invalid. */
  diagram: ReactElement | undefined
  changeInput: (name: string, text: string) => void
  resetInputs: () => void
  /** The field that the keypad edits; undefined while the keypad is closed. */
  activeField: NumberField | undefined
  hasNextField: boolean
  activateField: (field: NumberField) => void
  /** Closes the keypad after the last field. */
  activateNextField: () => void
  closeKeypad: () => void
  pressKey: (key: KeypadKey) => void
}

/** Holds a tool's inputs, which are remembered on the device, and the state of its keypad. */
export function useToolForm(tool: Tool): ToolForm {
  const showToast = useToast()
  const [inputs, setInputs, clearInputs] = usePreference(`tools.${tool.id}`, NO_INPUTS)
  const [activeName, setActiveName] = useState<string>()
  const [isTextSelected, setIsTextSelected] = useState(false)
  const [lastDiagram, setLastDiagram] = useState<ReactElement>()

  const evaluation = evaluateTool(tool, inputs)
  const diagram = evaluation.result?.diagram ?? lastDiagram
  const numberFields = evaluation.fields.filter((field) => field.kind === "number")
  const activeIndex = numberFields.findIndex((field) => field.name === activeName)
  const activeField = numberFields[activeIndex]
  const nextField = numberFields[activeIndex + 1]
  const isKeypadOpen = activeField !== undefined

  useEffect(() => {
    if (!isKeypadOpen || Platform.OS !== "android") return undefined
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setActiveName(undefined)
      return true
    })
    return () => subscription.remove()
  }, [isKeypadOpen])

  function changeInput(name: string, text: string): void {
    setLastDiagram(diagram)
    if (name === activeName) setIsTextSelected(false)
    setInputs({ ...inputs, [name]: text })
  }

  function activateField(field: NumberField | undefined): void {
    setActiveName(field?.name)
    setIsTextSelected(true)
  }

  return {
    ...evaluation,
    inputs,
    diagram,
    changeInput,
    resetInputs() {
      activateField(undefined)
      clearInputs()
      showToast({
        message: "Inputs reset",
        action: { label: "Undo", onPress: () => setInputs(inputs) },
      })
    },
    activeField,
    hasNextField: nextField !== undefined,
    activateField,
    activateNextField: () => activateField(nextField),
    closeKeypad: () => activateField(undefined),
    pressKey(key) {
      if (!activeField) return
      const text = getFieldText(activeField, inputs)
      changeInput(activeField.name, applyKeypadKey(text, key, isTextSelected))
    },
  }
}
