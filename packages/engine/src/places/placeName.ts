/** People differ on hyphens, spaces, apostrophes and doubled letters. */
export function plainPlaceName(name: string): string {
  return name
    .toLowerCase()
    .replace(/[^a-z0-9א-ת]/g, '')
    .replace(/([יוa-z])\1/g, '$1');
}
