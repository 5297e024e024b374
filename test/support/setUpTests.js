import {format} from 'node:util';
import {configure} from '@testing-library/react-native';
import {KNOWN_WARNINGS} from './knownWarnings';

configure({asyncUtilTimeout: 15000});

// React records a stack for each element, which Jest's limit of 100 frames makes slow.
Error.stackTraceLimit = 10;

const unexpectedWarnings = [];

function recordWarning(...values) {
  const message = format(...values);
  if (!KNOWN_WARNINGS.some(warning => message.startsWith(warning))) {
    unexpectedWarnings.push(message);
  }
}

console.warn = recordWarning;
console.error = recordWarning;

afterEach(() => {
  expect(unexpectedWarnings.splice(0)).toEqual([]);
});
