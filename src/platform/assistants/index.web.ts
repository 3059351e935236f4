/** A page cannot see which programs are installed, and has no share sheet to reach them by. */
export const hasAssistantApp = async (): Promise<boolean> => false;

export const isOnline = async (): Promise<boolean> => navigator.onLine;
