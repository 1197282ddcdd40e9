import { getLanguage } from '../../../i18n';

const DECIMAL_NUMBER = /^[-+]?(\d+\.?\d*|\.\d+)$/;
/** No setting has three decimals, so a mark before exactly three digits groups thousands. */
const GROUP_SEPARATOR = /[.,](?=\d{3}$)/;

/** Omits the group separator, which deleting a digit would turn into a decimal mark. */
export function formatEditableNumber(value: number): string {
  return value.toLocaleString(getLanguage(), { useGrouping: false }).replace('-', '−');
}

/** Accepts the notation of every language of the app. Returns null for any other text. */
export function parseNumber(input: string): number | null {
  const ungroupedText = input.replace(/\s/g, '').replace(GROUP_SEPARATOR, '');
  const text = ungroupedText.replace(',', '.').replace(/[−–]/, '-');
  // Adding 0 turns -0 into 0.
  return DECIMAL_NUMBER.test(text) ? Number(text) + 0 : null;
}
