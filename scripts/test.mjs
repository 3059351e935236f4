import { bundle } from './bundle.mjs';
import { bin, install, runNode } from './tools.mjs';

function step(title, ...args) {
  console.log(`\n== ${title}`);
  runNode(args);
}

install();
step('Lint', bin('eslint'), '.', '--max-warnings', '0');
step('Types', bin('typescript', 'tsc'));
await bundle();
step('Jest', bin('jest'));
step('Browser', bin('tsx'), 'scripts/installBrowser.ts');
step('Browser tests', bin('@playwright/test', 'playwright'), 'test');
