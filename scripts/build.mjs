import { bundle } from './bundle.mjs';
import { install } from './tools.mjs';

install();
await bundle();
