import type { AppStore, RootState } from '@/store';

/** Calls `onChange` whenever the selected value changes, and returns an unsubscribe function. */
export function observeStore<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value) => void,
): () => void {
  let previousValue = selectValue(store.getState());

  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      onChange(value);
    }
  });
}
