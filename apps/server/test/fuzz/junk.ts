// Arbitraries of bad values. JSON is generated as text, since `1e999` has no JavaScript source.
import fc, { type Arbitrary } from 'fast-check';

const DEFAULT_RUN_COUNT = 4;
const DEFAULT_SEED = 1;
const MARKER = '<junk>';

/** docs/testing.md gives the command for a long run. */
export const FUZZ_PARAMETERS = {
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? DEFAULT_RUN_COUNT),
  seed: Number(process.env.FUZZ_SEED ?? DEFAULT_SEED),
  // Shrinking would replay requests against a state that the failure may have changed.
  endOnFailure: true,
};

const JUNK_CHARACTERS = ['\0', '\ud800', '\udfff', '\u202e', '\n', ' ', '%', '\\', "'", '😀'];
const JUNK_WORDS = ['', '__proto__', 'constructor', 'toString', 'NaN', '0000-00-00', '9999-12-31'];
const JUNK_NUMBERS = ['-1', '-0', '0.5', '2147483648', '9007199254740991', '1e308', '1e999'];
const JUNK_ENCODINGS = ['%00', '%', '%zz', '%ff', '%E0%A4%A', '%ED%A0%80', '%2F', '%0d%0a'];

/** Replaces one character of `original`, which keeps its length, or appends one. */
function corruptText(original: string): Arbitrary<string> {
  return fc
    .tuple(fc.nat(original.length), fc.constantFrom(...JUNK_CHARACTERS))
    .map(([index, character]) => original.slice(0, index) + character + original.slice(index + 1));
}

const junkText = fc.oneof(
  fc.constantFrom(...JUNK_CHARACTERS, ...JUNK_WORDS, 'x'.repeat(5_000)),
  fc.string({ unit: 'binary' }),
);

/** No field of the API takes an array of arrays. */
const nestedArrays = fc
  .constantFrom(2, 100, 5_000)
  .map((depth) => '['.repeat(depth) + ']'.repeat(depth));

export function createJunkJson(original: unknown): Arbitrary<string> {
  const text = typeof original === 'string' ? fc.oneof(corruptText(original), junkText) : junkText;
  return fc.oneof(
    { weight: 3, arbitrary: text.map((value) => JSON.stringify(value)) },
    { weight: 2, arbitrary: fc.constantFrom(...JUNK_NUMBERS, 'null', 'true', '[]', '{}') },
    junkText.map((key) => JSON.stringify({ [key]: 1 })),
    fc.oneof(nestedArrays, fc.json({ maxDepth: 2 })),
  );
}

const tokenPart = fc
  .oneof(fc.constantFrom('{"alg":"ES256","x5c":[1,2,3]}', '{"alg":"RS256"}'), createJunkJson(null))
  .map((json) => Buffer.from(json).toString('base64url'));

/** Junk text, or junk in the three parts of a signed token. */
export const junkToken = fc.oneof(
  junkText,
  fc.tuple(tokenPart, tokenPart, tokenPart).map((parts) => parts.join('.').slice(0, 8_000)),
);

/** Fits in a path segment or a query value, where it is never a valid id, code or index. */
export const junkUrlText = fc.oneof(
  fc.constantFrom(...JUNK_ENCODINGS),
  fc.constantFrom('-1', '0.5', '1e999', '99999999999999999999', '__proto__', 'constructor'),
  fc.string({ unit: 'grapheme', maxLength: 5 }).map((text) => `${encodeURIComponent(text)}!`),
);

export const junkHeaderText = fc.oneof(
  fc.constantFrom('é', '*', ';q=x', ',,', '999.0.0.1', '::1%', '1e3', 'x'.repeat(2_000)),
  fc.string({ unit: 'grapheme-ascii' }).map((text) => `${text}!`),
);

interface JsonNode {
  value: unknown;
  /** Returns a copy of the root with `replacement` in place of `value`. */
  replace: (replacement: unknown) => unknown;
}

/** Lists the descendants of `root`, with only the first items of a long array. */
function listNodes(root: unknown, maxItemCount = 3): JsonNode[] {
  if (typeof root !== 'object' || root === null) return [];
  const entries: [string, unknown][] = Object.entries(root);
  return entries
    .slice(0, Array.isArray(root) ? maxItemCount : undefined)
    .flatMap(([key, value]) => {
      const replace = (child: unknown): unknown =>
        Object.assign(Array.isArray(root) ? [] : {}, root, { [key]: child });
      const descendants = listNodes(value).map((node) => ({
        value: node.value,
        replace: (replacement: unknown) => replace(node.replace(replacement)),
      }));
      return [{ value, replace }, ...descendants];
    });
}

/** Generates the JSON of `root` with one value, at any depth, replaced by generated JSON. */
export function replaceOneValue(
  root: object,
  createJson: (original: unknown) => Arbitrary<string>,
): Arbitrary<string> {
  return fc
    .constantFrom(...listNodes(root))
    .chain(({ value, replace }) =>
      createJson(value).map((json) =>
        JSON.stringify(replace(MARKER)).replace(`"${MARKER}"`, () => json),
      ),
    );
}

/** Generates text that no schema accepts in place of the JSON of `original`. */
export function createMalformedJson(original: object): Arbitrary<string> {
  const json = JSON.stringify(original);
  const hasFields = Object.keys(original).length > 0;
  return fc.oneof(
    fc.integer({ min: 1, max: json.length - 1 }).map((length) => json.slice(0, length)),
    fc.oneof(fc.constantFrom('null', '[]', '0', 'true', '"text"', '\0', `${json}x`), nestedArrays),
    junkText.map((key) => JSON.stringify({ ...original, [`${key}?`]: 1 })),
    fc.constant(`{"__proto__":${json}}`),
    ...(hasFields ? [{ weight: 3, arbitrary: replaceOneValue(original, () => nestedArrays) }] : []),
  );
}
