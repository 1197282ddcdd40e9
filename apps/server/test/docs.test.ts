import { CLOSE_CODES, ERROR_STATUSES } from '@card-table/protocol';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createDevServices } from '../dev/devServices';
import { listRoutes } from './listRoutes';
import { parseConfig } from '../src/config';

const readRepositoryFile = (file) => readFileSync(path.join(__dirname, '../../..', file), 'utf8');
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
/** The reference names a path parameter after its meaning, which the code need not do. */
const removeParameterNames = (route) => route.replace(/:\w+/g, ':');

const reference = readRepositoryFile('docs/api.md');

test('docs/api.md lists exactly the routes of the app', () => {
  const config = parseConfig({
    DATABASE_URL: 'postgres://localhost/unused',
    SESSION_SECRET: 's'.repeat(32),
    PUBLIC_URL: 'https://cardtable.example',
    SMTP_URL: 'smtp://localhost',
  });
  const documentedRoutes = listMatches(reference, /^\| `((?:GET|POST|PATCH|DELETE) [^`]+)`/gm);

  expect(documentedRoutes.map(removeParameterNames).sort()).toEqual(
    listRoutes(createDevServices(config, 1)).map(removeParameterNames).sort(),
  );
});

test('docs/api.md names every error code, close code and socket message', () => {
  const messageTypes = ['live', 'friends', 'invites', 'moderation', 'quickMatch'].flatMap((name) =>
    listMatches(readRepositoryFile(`packages/protocol/src/${name}.ts`), /\btype: '([\w-]+)'/g),
  );
  const names = [...Object.keys(ERROR_STATUSES), ...Object.values(CLOSE_CODES), ...messageTypes];

  expect(names.filter((name) => !new RegExp(`[\`"|] ?${name}\\b`).test(reference))).toEqual([]);
});

test('docs/deployment.md names every environment variable', () => {
  const guide = readRepositoryFile('docs/deployment.md');
  const variables = ['config', 'entitlements/storeConfig'].flatMap((name) =>
    listMatches(readRepositoryFile(`apps/server/src/${name}.ts`), /^ {2}([A-Z_]+)\??:/gm),
  );

  expect(variables.filter((name) => !guide.includes(`\`${name}\``))).toEqual([]);
});
