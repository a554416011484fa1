import { format } from 'node:util';
import * as fc from 'fast-check';

fc.configureGlobal({ seed: 20270110 });

// A warning fails the test that caused it.
let warnings = [];

beforeEach(() => {
  warnings = [];
  const recordWarning = (...values) => warnings.push(format(...values));
  jest.spyOn(console, 'warn').mockImplementation(recordWarning);
  jest.spyOn(console, 'error').mockImplementation(recordWarning);
});

afterEach(() => {
  jest.useRealTimers();
  expect(warnings).toEqual([]);
});
