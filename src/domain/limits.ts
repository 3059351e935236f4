export const MAX_NOTE_BYTES = 2 * 1024 * 1024;
export const MAX_TASKS_PER_NOTE = 10_000;
export const MAX_TITLE_LENGTH = 200;
export const MAX_STAGES = 50;
export const MAX_STAGE_NAME_LENGTH = 30;
export const MAX_HABIT_NAME_LENGTH = 60;
export const MAX_URL_ACTION_LENGTH = 20_000;
