import * as shortcuts from '../workspace/runShortcut';
import { request } from './session';

export type { ShortcutResult } from '../workspace/runShortcut';

export const runShortcut = request(shortcuts.runShortcut);
