// d3 resolves to .mjs files, which Jest's presets do not transform. These are its own UMD builds.
jest.mock('d3-force', () => require('../../node_modules/d3-force/dist/d3-force.js'));
jest.mock('d3-quadtree', () => require('../../node_modules/d3-quadtree/dist/d3-quadtree.js'));
jest.mock('d3-dispatch', () => require('../../node_modules/d3-dispatch/dist/d3-dispatch.js'));
jest.mock('d3-timer', () => require('../../node_modules/d3-timer/dist/d3-timer.js'));
