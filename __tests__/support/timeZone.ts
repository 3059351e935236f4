import { runInThisContext } from 'node:vm';

// A test sees a copy of `process.env`; only the real one moves the clock's zone.
const { env } = runInThisContext('process');

/** Runs the tests of the enclosing block in another time zone. */
export function inTimeZone(zone) {
  const original = env.TZ;
  beforeAll(() => void (env.TZ = zone));
  afterAll(() => void (original === undefined ? delete env.TZ : (env.TZ = original)));
}
