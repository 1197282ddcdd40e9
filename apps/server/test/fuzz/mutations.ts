import { MAX_HEADER_BYTES, MAX_SUBMISSION_BYTES } from '@card-table/protocol';
import fc, { type Arbitrary } from 'fast-check';
import {
  createJunkJson,
  createMalformedJson,
  junkHeaderText,
  junkUrlText,
  replaceOneValue,
} from './junk';
import { joinFields, toRawRequest, type RawRequest } from './rawRequest';
import type { Sample } from './sample';

type Fields = Record<string, string>;
type Change = Arbitrary<Partial<RawRequest>>;

/** Longer than any text that a query or a form accepts. */
const OVERLONG_SUFFIX = 'x'.repeat(300);
const INFORMATIVE_HEADERS = ['X-Forwarded-For', 'Accept-Language', 'Content-Type', 'Origin'];

const malformedHeaders = fc.constantFrom<Fields>(
  { Host: 'a b' },
  { Host: '[' },
  { 'Content-Length': '-1' },
  { 'Transfer-Encoding': 'unknown' },
  { Expect: 'unknown' },
  { Cookie: 'x'.repeat(MAX_HEADER_BYTES) },
);

function replaceOneField(fields: Fields, values: Arbitrary<string>): Arbitrary<Fields> {
  return fc
    .tuple(fc.constantFrom(...Object.keys(fields)), values)
    .map(([name, value]) => ({ ...fields, [name]: value }));
}

function listFieldChanges({ query, form }: Sample, values: Arbitrary<string>): Change[] {
  const changes: Change[] = [];
  if (query) changes.push(fc.record({ query: replaceOneField(query, values) }));
  if (form) changes.push(fc.record({ body: replaceOneField(form, values).map(joinFields) }));
  return changes;
}

function listParamChanges({ params = [] }: Sample, values: Arbitrary<string>): Change[] {
  return params.map((_, changedIndex) =>
    values.map((value) => ({
      params: params.map((param, index) => (index === changedIndex ? value : param)),
    })),
  );
}

function applyOneChange(request: RawRequest, changes: Change[]): Arbitrary<RawRequest> {
  return fc.oneof(...changes).map((change) => ({
    ...request,
    ...change,
    headers: { ...request.headers, ...change.headers },
  }));
}

/** Generates requests that differ from `sample` in one part, which no route may accept. */
export function createMalformedRequests(route: string, sample: Sample): Arbitrary<RawRequest> {
  const request = toRawRequest(route, sample);
  const { caller, body = {}, form } = sample;
  const headers = [malformedHeaders];
  if (caller) {
    headers.push(
      fc.record({ Authorization: junkHeaderText.map((text) => `Bearer ${text}`) }),
      fc.record({ 'X-Protocol-Version': junkHeaderText }),
    );
  }
  const overlongText = junkUrlText.map((text) => text + OVERLONG_SUFFIX);
  const changes: Change[] = [
    fc.record({ headers: fc.oneof(...headers) }),
    ...listFieldChanges(sample, overlongText),
    ...listParamChanges(sample, junkUrlText),
  ];
  if (request.method !== 'GET') {
    changes.push(
      fc.oneof(
        fc.record({ body: fc.uint8Array().map((bytes) => Buffer.from([0xff, ...bytes])) }),
        fc.constant({ headers: { 'Content-Length': `${MAX_SUBMISSION_BYTES + 1}` } }),
      ),
    );
    if (!form) changes.push(fc.record({ body: createMalformedJson(body) }));
  }
  return applyOneChange(request, changes);
}

/** Generates requests with one extreme value or unknown id, which can be valid, as in a text. */
export function createExtremeRequests(route: string, sample: Sample): Arbitrary<RawRequest> {
  const headers = fc
    .tuple(fc.constantFrom(...INFORMATIVE_HEADERS), junkHeaderText)
    .map(([name, value]) => ({ [name]: value }));
  const changes = [
    ...listFieldChanges(sample, junkUrlText),
    ...listParamChanges(sample, fc.uuid()),
  ];
  if (sample.body) changes.push(fc.record({ body: replaceOneValue(sample.body, createJunkJson) }));
  const headerChange = fc.record({ headers });
  // An accepted write needs a new sample, so the headers, which most routes ignore, come rarely.
  const weightedChanges = changes.map((arbitrary) => ({ arbitrary, weight: 9 }));
  return applyOneChange(toRawRequest(route, sample), [fc.oneof(headerChange, ...weightedChanges)]);
}
