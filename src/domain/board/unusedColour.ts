import { STAGE_COLOURS, type StageColour, type Stages } from './stages';

/** The colour that a new stage starts with. */
export function unusedColour(stages: Stages): StageColour {
  return STAGE_COLOURS.find((each) => stages.every(({ colour }) => colour !== each)) ?? 'slate';
}
