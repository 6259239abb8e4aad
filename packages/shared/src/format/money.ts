const MINUS_SIGN = '−';
const MONEY_PATTERN = /^\$?\s*(\d{1,3}(?:,\d{3}){1,2}|\d{0,9})(?:\.(\d{0,2}))?$/;

const dollarFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** Formats with two decimals: `$25.00`, `−$0.32`. */
export function formatMoney(cents: number): string {
  const amount = dollarFormat.format(Math.abs(cents) / 100);
  return cents < 0 ? MINUS_SIGN + amount : amount;
}

/** Omits the decimals of a whole-dollar amount: `$76`, `$87.40`. */
export function formatPrice(cents: number): string {
  return formatMoney(cents).replace(/\.00$/, '');
}

/** Formats a credit or debit: `+$76.00`, `−$5.00`. */
export function formatSignedMoney(cents: number): string {
  return cents > 0 ? `+${formatMoney(cents)}` : formatMoney(cents);
}

/** Parses typed dollars (`12`, `$1,200.5`, `.75`) into cents. Returns null for any other text. */
export function parseMoney(text: string): number | null {
  const [, dollars = '', decimals = ''] = MONEY_PATTERN.exec(text.trim()) ?? [];
  if (dollars === '' && decimals === '') {
    return null;
  }
  return Number(dollars.replaceAll(',', '')) * 100 + Number(decimals.padEnd(2, '0'));
}
