import * as stages from '../workspace/board/stageActions';
import { withUndo } from './boardActions';
import { request } from './session';

export type { StageSettings } from '../workspace/board/stageActions';

// Apart from the other board actions, because these bring in Zod, which the board's start does not need.
export const addStage = request(withUndo(stages.addStage));
export const updateStage = request(withUndo(stages.updateStage));
export const moveStage = request(withUndo(stages.moveStage));
export const deleteStage = request(withUndo(stages.deleteStage));
