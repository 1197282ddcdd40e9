import { getGame } from '@card-table/engine';

import { i18n, setLanguage } from '../../i18n';
import { listChangedRules } from './describeHouseRules';

const hearts = getGame('hearts');

beforeAll(() => setLanguage('en'));

test('lists only the rules that differ from the default', () => {
  const options = { matchLength: 25, noPassing: true, moonSubtracts: false };

  expect(listChangedRules(i18n.t, hearts, options)).toEqual([
    { label: 'No passing', description: 'Always play the hand you are dealt.' },
  ]);
});

test('lists a default rule that is switched off, without its description', () => {
  const defaultRules = hearts.createRules({ ...hearts.defaultRules.options, noPassing: true });

  expect(listChangedRules(i18n.t, { ...hearts, defaultRules }, { noPassing: false })).toEqual([
    { label: 'No passing: Off' },
  ]);
});
