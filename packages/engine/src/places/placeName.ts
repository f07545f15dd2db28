/** People differ on hyphens, spaces, apostrophes and doubled letters. */
export function plainPlaceName(name: string): string {
  return name
    .toLowerCase()
    .replace(/[^a-z0-9א-ת]/g, '')
    .replace(/([יוa-z])\1/g, '$1');
}

const SAME_SOUND: Record<string, string> = {
  q: 'k',
  w: 'v',
  b: 'v',
  tz: 'z',
  ts: 'z',
  ch: 'h',
  kh: 'h',
};

/** The official Latin spellings are not the usual ones: Elat for Eilat, Bene Beraq for Bnei Brak. */
export function soundOfPlaceName(name: string): string {
  return plainPlaceName(name).replace(
    /t[sz]|[ck]h|[qwbeiy]/g,
    (letters) => SAME_SOUND[letters] ?? '',
  );
}
