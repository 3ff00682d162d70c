export type ReadonlyStore<State> = {
  get: () => State
  subscribe: (listener: () => void) => () => void
}

export type Store<State> = ReadonlyStore<State> & { set: (state: State) => void }

/** Returns an observable value, in the shape that `useSyncExternalStore` takes. */
export function createStore<State>(initialState: State): Store<State> {
  let state = initialState
  const listeners = new Set<() => void>()
  return {
    get: () => state,
    set(nextState) {
      if (Object.is(nextState, state)) return
      state = nextState
      for (const listener of listeners) listener()
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}
