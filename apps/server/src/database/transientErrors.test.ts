import { DatabaseError } from 'pg';
import { isTransientDatabaseError } from './transientErrors';

const createDatabaseError = (code) => Object.assign(new DatabaseError('', 0, 'error'), { code });

test.each([
  ['a shutdown', createDatabaseError('57P01'), true],
  ['a deadlock', createDatabaseError('40P01'), true],
  ['a refused connection', Object.assign(new Error(), { code: 'ECONNREFUSED' }), true],
  ['a dropped connection', new Error('Connection terminated unexpectedly'), true],
  ['an exhausted pool', new Error('timeout exceeded when trying to connect'), true],
  ['a unique violation', createDatabaseError('23505'), false],
  ['a programming error', new TypeError('value is not a function'), false],
])('classifies %s', (_description, error, expected) => {
  expect(isTransientDatabaseError(error)).toBe(expected);
});
