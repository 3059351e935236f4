import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { workspace } from '../../src/store/session';

/** Lets queued writes end and the screens catch up. */
export const settle = () => act(() => workspace.queue.onIdle());

/** Renders the whole app on real SQLite. The tests of one file share one workspace. */
export async function renderApp() {
  await workspace.ready;
  render(<App />);
  await screen.findByRole('tab', { name: 'More' });
  await settle();
  return { workspace };
}
