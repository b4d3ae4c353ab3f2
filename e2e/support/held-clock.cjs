// Preloaded into a server process, whose time is then the instant in a file that the test writes.
const { readFileSync } = require('node:fs');

const held = () => Number(readFileSync(process.env.HELD_CLOCK_FILE, 'utf8'));

globalThis.Date = new Proxy(Date, {
  construct: (Real, args, target) =>
    Reflect.construct(Real, args.length > 0 ? args : [held()], target),
  get: (Real, key) => (key === 'now' ? held : Real[key]),
});
