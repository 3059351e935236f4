// Bundling drops the licence files that must travel with other people's code and fonts.
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readJson } from './tools.mjs';

/** The innermost package's folder, from the first `node_modules` on. */
const PACKAGE_FOLDER = /node_modules\/(?:.+\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const LICENCE_FILE = /^(licen[cs]e|notice)/i;

function noticeOf(folder) {
  const read = (file) => readFileSync(join(folder, file), 'utf8').trim();
  const { name, version, license } = readJson(join(folder, 'package.json'));
  const texts = readdirSync(folder).filter((file) => LICENCE_FILE.test(file));
  return [`==== ${name} ${version} (${license})`, ...texts.map(read)].join('\n\n');
}

/** Writes into a bundle's folder the licences of the packages that its source files came from. */
export function writeNotices(bundleFolder, sources) {
  const folders = sources.flatMap((path) => path.replaceAll('\\', '/').match(PACKAGE_FOLDER) ?? []);
  const notices = new Set([...new Set(folders)].map(noticeOf).sort());
  writeFileSync(join(bundleFolder, 'THIRD-PARTY-NOTICES.txt'), `${[...notices].join('\n\n')}\n`);
}
