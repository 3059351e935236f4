import { CONFIG_ELEMENT, type PageConfig, SECRET_PARAMETER } from './protocol';

function readConfig(): PageConfig {
  const json = document.getElementById(CONFIG_ELEMENT)?.textContent;
  if (!json) throw new Error('This page needs the desktop program. Run `npm start`.');
  return JSON.parse(json) as PageConfig;
}

/** What the desktop program told this page. Choosing another folder updates it. */
export const pageConfig = readConfig();

// The secret has become a cookie by now. Keep it out of the address bar and the app's routes.
const address = new URL(location.href);
if (address.searchParams.has(SECRET_PARAMETER)) {
  address.searchParams.delete(SECRET_PARAMETER);
  history.replaceState(null, '', address);
}
