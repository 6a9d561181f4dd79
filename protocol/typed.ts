/**
 * An address, ID or key without the invisible marks that copying adds, and with the full-width
 * letters and signs of East Asian keyboards in their plain forms.
 */
export function tidyTyped(typed: string): string {
  return typed
    .replace(/\p{Cf}/gu, '')
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replaceAll('。', '.')
    .trim();
}
