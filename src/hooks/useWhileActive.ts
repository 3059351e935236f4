import { useState } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useScreenActive } from './useScreenActive';

/**
 * What `read` gives for a store whose maps change in place, read again at each revision or when
 * `read` changes. A covered screen keeps its last result, so that saves elsewhere cost it nothing.
 */
export function useWhileActive<State extends { revision: number }, Result>(
  store: StoreApi<State>,
  read: (state: State) => Result,
): Result {
  const active = useScreenActive();
  const revision = useStore(store, (state) => (active ? state.revision : null));
  const take = () => ({ revision, read, result: read(store.getState()) });
  const [kept, setKept] = useState(take);
  if (active && (revision !== kept.revision || read !== kept.read)) setKept(take());
  return kept.result;
}
