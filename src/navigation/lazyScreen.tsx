import { useEffect, useState, type ComponentType } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Loading } from '../components/Loading';
import { Screen } from '../components/Screen';
import { useStatusStore } from '../store/statusStore';

/**
 * A screen whose code is fetched when it is first opened, and that waits for the workspace.
 * React's `lazy` would hold its spinner for 300 ms, and would never retry a failed fetch.
 */
export function lazyScreen<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  let fetched: { Content: ComponentType<Props> } | undefined;
  const fetchCode = async () => (fetched ??= { Content: await load() });

  function LazyScreen(props: Props) {
    const [code, setCode] = useState(fetched);
    const { showBoundary } = useErrorBoundary();
    const loaded = useStatusStore((status) => status.loaded);
    const failed = useStatusStore((status) => status.openError !== null);
    useEffect(() => {
      if (!code) fetchCode().then(setCode, showBoundary);
    }, [code, showBoundary]);

    if (failed) return <Screen title="Notes Habit Tracker" />;
    return code && loaded ? <code.Content {...props} /> : <Loading />;
  }
  // A failure here is met again, and shown, if the screen is opened.
  LazyScreen.preload = () => void fetchCode().catch(() => {});
  return LazyScreen;
}
