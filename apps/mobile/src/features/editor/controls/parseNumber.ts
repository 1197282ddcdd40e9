const DECIMAL_NUMBER = /^[-+]?(\d+\.?\d*|\.\d+)$/;

/** Accepts spaces, a decimal comma and a typographic minus. Returns null for any other text. */
export function parseNumber(input: string): number | null {
  const text = input.replace(/\s/g, '').replace(',', '.').replace(/[−–]/, '-');
  // Adding 0 turns -0 into 0.
  return DECIMAL_NUMBER.test(text) ? Number(text) + 0 : null;
}
