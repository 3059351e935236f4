import './build.mjs';

// A relative --folder means relative to where `npm start` was typed.
process.chdir(process.env.INIT_CWD ?? '.');
// A checkout has no real store, so Pro is tried with the pretend one.
process.argv.splice(2, 0, '--sandbox-store');
await import(new URL('../dist/cli.mjs', import.meta.url));
