/** The mode in which a stand-in works normally. */
export const NORMAL_MODE = "off"

type SwitchDefinition<Mode extends string> = {
  name: string
  label: string
  /** The label of each mode. `off` is the initial one. */
  modes: Record<Mode | typeof NORMAL_MODE, string>
}

/**
 * A stand-in's behavior, chosen in the console or by a test. A scope, such as a company id or an
 * email address, confines a mode to one test, so that parallel tests do not disturb each other.
 */
export class FailureSwitch<Mode extends string = string> {
  readonly name: string
  readonly label: string
  readonly modes: Record<string, string>
  private defaultMode: Mode | typeof NORMAL_MODE = NORMAL_MODE
  private readonly modeByScope = new Map<string, Mode | typeof NORMAL_MODE>()

  constructor({ name, label, modes }: SwitchDefinition<Mode>) {
    this.name = name
    this.label = label
    this.modes = modes
  }

  /** Returns the mode set for `scope`, or else the mode set without a scope. */
  getMode(scope?: string): Mode | typeof NORMAL_MODE {
    return (scope === undefined ? undefined : this.modeByScope.get(scope)) ?? this.defaultMode
  }

  setMode(mode: Mode | typeof NORMAL_MODE, scope?: string): void {
    if (scope === undefined) this.defaultMode = mode
    else this.modeByScope.set(scope, mode)
  }
}
