export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, pill: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** How far titles and labels in a fixed frame follow the system's text size. The rest follows fully. */
export const FRAME_FONT_SCALE = 1.5;

/** The widest that a column of text and rows grows. */
export const CONTENT_WIDTH = 760;

/** For things that float: menus, dialogs, a dragged card. */
export const FLOATING_SHADOW = '0 8px 24px rgba(2, 6, 23, 0.2)';
