import open from 'open';
import { Refusal } from '../../src/domain/refusal';

/** Opens a web page in the user's default browser. Any other address could start a program. */
export async function openInBrowser(address: string) {
  const url = URL.canParse(address) ? new URL(address) : null;
  if (url?.protocol !== 'http:' && url?.protocol !== 'https:') {
    throw new Refusal('Only an http or https address can be opened.');
  }
  await open(url.href).catch(() => {
    throw new Refusal('No browser could be opened.');
  });
}
