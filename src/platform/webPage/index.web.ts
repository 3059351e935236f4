import { admission } from '../host/admission';
import { apiUrl, askProgram } from '../host/program';

// expo-linking would load the page in place of the app.
export async function openWebPage(url: string): Promise<void> {
  // The app window's profile has none of the user's sign-ins, bookmarks or blockers.
  if (admission.appWindow) await askProgram(apiUrl('browse'), { url });
  else window.open(url, '_blank', 'noopener,noreferrer');
}
