import { Refusal } from '../refusal';

/** Automation apps only. A web address would tell any page that the app ran, and with what result. */
const CALLBACK_SCHEMES = ['shortcuts', 'shortcuts-production', 'workflow', 'drafts', 'tasker'];

/** Where to go once the action has run, by the x-callback-url convention. */
export interface Callbacks {
  success?: string;
  error?: string;
}

export function checkCallback(name: string, url: string | undefined): string | undefined {
  if (url === undefined) return undefined;
  const scheme = /^([a-z-]+):\/\/[!"$-~]*$/i.exec(url)?.[1]?.toLowerCase();
  if (scheme && CALLBACK_SCHEMES.includes(scheme)) return url;
  throw new Refusal(`The link’s ${name} must lead back to Shortcuts, Drafts or Tasker.`);
}

export function errorCallback(url: string, message: string): string {
  return `${url}${url.includes('?') ? '&' : '?'}errorMessage=${encodeURIComponent(message)}`;
}
