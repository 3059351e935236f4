import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { workspace } from '../../src/store/session';

jest.mock('../../src/platform/folder', () => {
  const folder = new (require('../../src/sync/memoryFolder').MemoryFolder)();
  return { folderSource: { current: async () => folder, onChange: () => () => {} } };
});

// With a cold cache, Babel compiles a lazy screen while the test is waiting for it.
configure({ asyncUtilTimeout: 30_000 });

/** The tab view ends a switch on two timers: the preset's stand-in animation, then one of its own. */
const TAB_TIMERS_MS = [16, 32];

/** Lets queued writes end and the screens catch up. */
export async function settle() {
  await act(async () => {
    await new Promise(setImmediate);
    await workspace.queue.onIdle();
  });
  // Timers of one length fire in order, so these come last however slow the machine is.
  await act(async () => {
    for (const ms of TAB_TIMERS_MS) await new Promise((resolve) => setTimeout(resolve, ms));
  });
}

/** Waits for a control, presses it, and waits for what that sets off. */
export async function press(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
  await settle();
}

/** Renders the whole app on real SQLite. The tests of one file share one workspace. */
export async function renderApp() {
  await workspace.ready;
  render(<App />);
  await screen.findByRole('tab', { name: 'More' });
  await settle();
  return { workspace };
}
