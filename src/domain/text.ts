/** Letters that Unicode does not decompose into a base letter and a mark. */
const baseLetters: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

/** Folds case, accents, apostrophes and spacing. SQLite's `LIKE` folds ASCII case only. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`]/g, '')
    .replace(/[łøđıßæœ]/g, (letter) => baseLetters[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Brands compare without regard to case or surrounding spaces. */
export function normalizeBrand(brand: string): string {
  return brand.trim().toLowerCase();
}
