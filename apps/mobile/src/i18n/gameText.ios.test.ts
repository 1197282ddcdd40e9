import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { GAMES } from '@card-table/engine';
import { games } from './en/games';
import { messages } from './en/messages';

const ENGINE_DIRECTORY = join(__dirname, '../../../../packages/engine/src');

/** Lists the literal message codes in the source files of an engine directory. */
function listMessageCodes(directory) {
  return readdirSync(join(ENGINE_DIRECTORY, directory))
    .filter((name) => !name.includes('.test.'))
    .map((name) => readFileSync(join(ENGINE_DIRECTORY, directory, name), 'utf8'))
    .flatMap((source) => [
      ...source.matchAll(/\b(?:code|term): (?:[^,}\n]*\? )?'(\w+)'(?: : '(\w+)')?/g),
    ])
    .flatMap((match) => match.slice(1).filter(Boolean));
}

const hasText = (texts, code) => code in texts || `${code}_other` in texts;

describe.each(GAMES.map((game) => [game.id, game]))('the text of %s', (gameId, game) => {
  const text = games[gameId];

  test('covers every message code in its source', () => {
    const codes = listMessageCodes(`games/${gameId}`);

    expect(codes.filter((code) => !hasText({ ...messages, ...text.messages }, code))).toEqual([]);
  });

  test('names every match length', () => {
    expect(Object.keys(text.matchLengths)).toEqual(game.optionValues.matchLength.map(String));
  });

  test('names every option and each of its values', () => {
    const namedValues = Object.entries(text.options).map(([id, option]) => [
      id,
      Object.keys(option.values ?? { false: '', true: '' }).sort(),
    ]);
    const offeredValues = Object.entries(game.optionValues)
      .filter(([id]) => id !== 'matchLength')
      .map(([id, values]) => [id, values.map(String).sort()]);

    expect(Object.fromEntries(namedValues)).toEqual(Object.fromEntries(offeredValues));
  });

  test('names every preset', () => {
    expect(Object.keys(text.presets)).toEqual(game.presets.map((preset) => preset.id));
  });

  test('has at least three tips', () => {
    expect(text.tips.length).toBeGreaterThanOrEqual(3);
  });
});

test('every message code of the shared engine code has text', () => {
  const allTexts = Object.assign(
    {},
    messages,
    ...Object.values(games).map((text) => text.messages),
  );
  const codes = ['match', 'mechanics', 'table'].flatMap(listMessageCodes);

  expect(codes.filter((code) => !hasText(allTexts, code))).toEqual([]);
});
