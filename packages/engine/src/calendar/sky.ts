import { GeoLocation, NOAACalculator } from '@hebcal/noaa';
import type { Instant, Seconds, Settings } from '@shiftpay/records';

import { JERUSALEM, localityByCode } from '../places/localities';
import { DAY, HOUR, MINUTE, type Day } from '../time/days';
import type { Interval } from '../time/interval';

/**
 * A time of the sun, `moved` later. One that must fall before or after `span` is given as that end
 * of it, which spares most shifts the astronomy.
 */
type SunTime = (day: Day, moved?: Seconds, span?: Interval) => Instant;

/** When a rest day begins on its eve and ends, at sea level and to the second. */
export interface Sky {
  entry: SunTime;
  exit: SunTime;
}

/** Degrees from overhead. For the horizon itself, Hebcal adds refraction and the sun's radius. */
const ZENITH = { sunset: 90, nightfall: 98.5 };
const RABBEINU_TAM = 72 * MINUTE;
/** In UTC. Every sunset and nightfall in the country lies inside it, all year. */
const DUSK = { from: 14 * HOUR + 20 * MINUTE, to: 17 * HOUR + 45 * MINUTE };

export function usualCandleMinutes(cityCode: string | null): number {
  return cityCode === JERUSALEM ? 40 : 18;
}

type PlainDate = Parameters<NOAACalculator['getUTCSunset']>[0];

/** The calculator reads only a date's three numbers. Hebcal's own way to it builds a Temporal date, at twice the cost. */
function sunTime(place: GeoLocation, zenith: number): SunTime {
  const known = new Map<Day, Instant>();
  let calculator: NOAACalculator | undefined;
  return (day, moved = 0, span) => {
    const midnight = day * DAY;
    if (span && span.end < midnight + DUSK.from + moved) return span.end;
    if (span && span.start > midnight + DUSK.to + moved) return span.start;
    let instant = known.get(day);
    if (instant === undefined) {
      const utc = new Date(midnight * 1000);
      const date = {
        year: utc.getUTCFullYear(),
        month: utc.getUTCMonth() + 1,
        day: utc.getUTCDate(),
      } as PlainDate;
      calculator ??= new NOAACalculator(place, date);
      instant = Math.floor(midnight + calculator.getUTCSunset(date, place, zenith, false) * HOUR);
      known.set(day, instant);
    }
    return instant + moved;
  };
}

const suns = new Map<string, { sunset: SunTime; nightfall: SunTime }>();

/** Null without a known locality. */
export function skyOver(
  cityCode: string | null,
  settings: Pick<Settings, 'sabbathEnd' | 'candleMinutes'>,
): Sky | null {
  if (cityCode === null) return null;
  let sun = suns.get(cityCode);
  if (!sun) {
    const locality = localityByCode(cityCode);
    if (!locality) return null;
    const place = new GeoLocation(null, locality.lat, locality.lon, 0, 'Asia/Jerusalem');
    sun = {
      sunset: sunTime(place, ZENITH.sunset),
      nightfall: sunTime(place, ZENITH.nightfall),
    };
    suns.set(cityCode, sun);
  }
  const { sunset, nightfall } = sun;
  const candles = (settings.candleMinutes ?? usualCandleMinutes(cityCode)) * MINUTE;
  return {
    entry: (restDay, moved = 0, span) => sunset(restDay - 1, moved - candles, span),
    exit:
      settings.sabbathEnd === 'nightfall'
        ? nightfall
        : (restDay, moved = 0, span) => sunset(restDay, moved + RABBEINU_TAM, span),
  };
}
