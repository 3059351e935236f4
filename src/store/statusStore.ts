import { create } from 'zustand';
import type { WorkspaceStatus } from '../workspace/workspace';
import { onChange, workspace } from './session';

export const useStatusStore = create<WorkspaceStatus>(() => workspace.status);

onChange(() => useStatusStore.setState(workspace.status, true));
