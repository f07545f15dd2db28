import data from './localities.json';
import { plainPlaceName as plain, soundOfPlaceName } from './placeName';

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
  const sound = soundOfPlaceName(typed);
  const found = groups.flat();
  return found.length > 0 || sound === ''
    ? found
    : all().filter(({ nameEn }) => soundOfPlaceName(nameEn) === sound);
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

export const JERUSALEM = '3000';
const ABROAD_KM = 40;

/** Rough centres of the neighbourhoods that lie nearer to another locality's centre than to the city's. */
const outerJerusalem = {
  kafrAqab: { lat: 31.877, lon: 35.22 },
  atarot: { lat: 31.857, lon: 35.218 },
  neveYaakov: { lat: 31.841, lon: 35.245 },
  pisgatZeev: { lat: 31.823, lon: 35.246 },
  atTur: { lat: 31.783, lon: 35.25 },
  surBaher: { lat: 31.738, lon: 35.232 },
  arnona: { lat: 31.745, lon: 35.221 },
  harHoma: { lat: 31.724, lon: 35.221 },
  beitSafafa: { lat: 31.741, lon: 35.206 },
  gilo: { lat: 31.731, lon: 35.184 },
  givatMassuah: { lat: 31.752, lon: 35.167 },
  hadassah: { lat: 31.765, lon: 35.149 },
  einKerem: { lat: 31.768, lon: 35.163 },
  harNof: { lat: 31.785, lon: 35.174 },
  ramot: { lat: 31.817, lon: 35.189 },
};

export function nearestLocality(lat: number, lon: number): Locality | undefined {
  const km = (place: { lat: number; lon: number }): number =>
    Math.hypot((place.lat - lat) * 111.2, (place.lon - lon) * 94.5);
  const nearest = [
    ...all(),
    ...Object.values(outerJerusalem).map((centre) => ({ ...centre, code: JERUSALEM })),
  ].reduce((best, place) => (km(place) < km(best) ? place : best));
  return km(nearest) < ABROAD_KM ? localityByCode(nearest.code) : undefined;
}
