import { format } from 'node:util';
import * as fc from 'fast-check';

fc.configureGlobal({ seed: 20270110 });

// A warning fails the test that caused it.
let warnings = [];

beforeEach(() => {
  // Not in afterEach: the previous test's components unmount there, and need their own clock.
  jest.useRealTimers();
  warnings = [];
  const recordWarning = (...values) => warnings.push(format(...values));
  jest.spyOn(console, 'warn').mockImplementation(recordWarning);
  jest.spyOn(console, 'error').mockImplementation(recordWarning);
});

afterEach(() => {
  expect(warnings).toEqual([]);
});
