import data from './localities.json';
import { plainPlaceName as plain } from './placeName';

export interface Locality {
  code: string;
  nameHe: string;
  nameEn: string;
  lat: number;
  lon: number;
}

let localities: Locality[] | undefined;

function localityIn(row: string): Locality {
  const [code = '', nameHe = '', nameEn = '', lat, lon] = row.split('|');
  return { code, nameHe, nameEn, lat: Number(lat), lon: Number(lon) };
}

function all(): Locality[] {
  return (localities ??= data.rows.map(localityIn));
}

export function localityByCode(code: string): Locality | undefined {
  const start = `${code}|`;
  const row = /^\d+$/.test(code) ? data.rows.find((one) => one.startsWith(start)) : undefined;
  return row === undefined ? undefined : localityIn(row);
}

/** Whole names first, then beginnings, then the rest; within each, the largest place first. */
export function searchLocalities(typed: string): Locality[] {
  const wanted = plain(typed);
  const groups: Locality[][] = [[], [], []];
  for (const locality of all()) {
    const names = [plain(locality.nameHe), plain(locality.nameEn)];
    if (wanted !== '' && names.includes(wanted)) groups[0]?.push(locality);
    else if (names.some((name) => name.startsWith(wanted))) groups[1]?.push(locality);
    else if (names.some((name) => name.includes(wanted))) groups[2]?.push(locality);
  }
  return groups.flat();
}

/** The locality that a code or a name means beyond doubt, else the candidates. */
export function localitiesNamed(typed: string): Locality[] {
  const byCode = localityByCode(typed.trim());
  if (byCode || plain(typed) === '') return byCode ? [byCode] : [];
  const found = searchLocalities(typed);
  const whole = found.filter(({ nameHe, nameEn }) =>
    [plain(nameHe), plain(nameEn)].includes(plain(typed)),
  );
  return whole.length > 0 ? whole : found;
}

const JERUSALEM = { code: '3000', radiusKm: 8 };
const ABROAD_KM = 40;
/** Nearer than this to a neighbouring locality's centre, a fix is in that locality. */
const OWN_GROUND_KM = 0.7;

/** Jerusalem's outer neighbourhoods lie nearer to other localities' centres than to its own. */
export function nearestLocality(lat: number, lon: number): Locality | undefined {
  const km = (place: Locality): number =>
    Math.hypot((place.lat - lat) * 111.2, (place.lon - lon) * 94.5);
  const nearest = all().reduce((best, place) => (km(place) < km(best) ? place : best));
  const jerusalem = localityByCode(JERUSALEM.code);
  if (jerusalem && km(jerusalem) < JERUSALEM.radiusKm && km(nearest) > OWN_GROUND_KM)
    return jerusalem;
  return km(nearest) < ABROAD_KM ? nearest : undefined;
}
