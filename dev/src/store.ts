import { createEmitter, type Unsubscribe } from '@campus/mobile/src/platform/subscription';

export type Store<State> = {
  getState: () => State;
  update: (changes: Partial<State>) => void;
  subscribe: (listener: () => void) => Unsubscribe;
};

export function createStore<State>(initialState: State): Store<State> {
  const changeEmitter = createEmitter();
  let state = initialState;
  return {
    getState: () => state,
    update(changes) {
      state = { ...state, ...changes };
      changeEmitter.emit();
    },
    subscribe: changeEmitter.subscribe,
  };
}

/** Calls `listener` only when the result of `selectValue` changes. */
export function subscribeToValue<State, Value>(
  store: Store<State>,
  selectValue: (state: State) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  });
}
