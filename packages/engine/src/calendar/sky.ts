import { Zmanim } from '@hebcal/core/dist/esm/zmanim';
import { GeoLocation } from '@hebcal/noaa';
import type { Instant, Settings } from '@shiftpay/records';

import { localityByCode } from '../places';
import { MINUTE, type Day } from '../time/days';

/** When a rest day begins on its eve and ends, at sea level and to the second. */
export interface Sky {
  entry: (restDay: Day) => Instant;
  exit: (restDay: Day) => Instant;
}

const JERUSALEM = '3000';
const NIGHTFALL_DEGREES = 8.5;
const RABBEINU_TAM = 72 * MINUTE;

export function usualCandleMinutes(cityCode: string | null): number {
  return cityCode === JERUSALEM ? 40 : 18;
}

type SunTime = (day: Day) => Instant;

function sunTime(place: GeoLocation, read: (times: Zmanim) => Date): SunTime {
  const known = new Map<Day, Instant>();
  return (day) => {
    let instant = known.get(day);
    if (instant === undefined) {
      // Hebcal reads a Date in the device's zone, so it is given that zone's noon.
      instant = read(new Zmanim(place, new Date(1970, 0, 1 + day, 12), false)).getTime() / 1000;
      known.set(day, instant);
    }
    return instant;
  };
}

const suns = new Map<string, { sunset: SunTime; nightfall: SunTime }>();

/** Null without a known locality. */
export function skyOver(cityCode: string | null, settings: Settings): Sky | null {
  if (cityCode === null) return null;
  let sun = suns.get(cityCode);
  if (!sun) {
    const locality = localityByCode(cityCode);
    if (!locality) return null;
    const place = new GeoLocation(null, locality.lat, locality.lon, 0, 'Asia/Jerusalem');
    sun = {
      sunset: sunTime(place, (times) => times.sunset()),
      nightfall: sunTime(place, (times) => times.tzeit(NIGHTFALL_DEGREES)),
    };
    suns.set(cityCode, sun);
  }
  const { sunset, nightfall } = sun;
  const candles = (settings.candleMinutes ?? usualCandleMinutes(cityCode)) * MINUTE;
  return {
    entry: (restDay) => sunset(restDay - 1) - candles,
    exit:
      settings.sabbathEnd === 'nightfall' ? nightfall : (restDay) => sunset(restDay) + RABBEINU_TAM,
  };
}
