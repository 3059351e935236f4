import { lazy, type ComponentType } from 'react';
import { Loading } from '../components/Loading';
import { Screen } from '../components/Screen';
import { useStatusStore } from '../store/statusStore';

/** A screen whose code is fetched when it is first opened, and that waits for the workspace. */
export function lazyScreen<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  return lazy(async () => {
    const Content = await load();
    function WhenLoaded(props: Props) {
      const loaded = useStatusStore((status) => status.loaded);
      const failed = useStatusStore((status) => status.openError !== null);
      if (loaded) return <Content {...props} />;
      return failed ? <Screen title="Notes Habit Tracker" /> : <Loading />;
    }
    return { default: WhenLoaded };
  });
}
