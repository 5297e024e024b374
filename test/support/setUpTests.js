import {format} from 'node:util';
import {configure} from '@testing-library/react-native';
import {KNOWN_WARNINGS} from './knownWarnings';

configure({asyncUtilTimeout: 15000});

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
