import { payroll, saturdayNights } from './payroll';

const otherMethods = [
  ...saturdayNights.map((saturdayNight) => ({ saturdayNight })),
  { nineHours: true },
  { separateDays: true },
  { lastNight: 'later' },
  { independence: 'clock' },
  { independence: 'midnight' },
];

/** A later entry, an earlier exit, and both, each by the minutes that first bring pay down to `gross`. */
function narrowedTo(gross, paidUnder) {
  return [
    [60, 0],
    [0, -60],
    [60, -60],
  ].map((perMinute) => {
    const by = (minutes) => ({ edges: () => perMinute.map((seconds) => seconds * minutes) });
    if (paidUnder(by(30)).gross > gross) return by(30);
    let minutes = 30;
    for (let step = 15; step > 0.05; step /= 2) {
      if (paidUnder(by(minutes - step)).gross <= gross) minutes -= step;
    }
    return by(minutes);
  });
}

/** Whether a lawful method prints the fault's own slip, to the minute. No check could tell them apart. */
export function looksLawful(job, way, fault) {
  const undone = Object.fromEntries(Object.keys(fault).map((name) => [name, undefined]));
  const paidUnder = (method) => payroll(job, { ...way, ...undone, ...method });
  const faulty = payroll(job, way);
  const isAlike = ({ seconds, gross }) =>
    Math.abs(gross - faulty.gross) < 100 &&
    Object.keys({ ...seconds, ...faulty.seconds }).every(
      (percent) => Math.abs((seconds[percent] ?? 0) - (faulty.seconds[percent] ?? 0)) < 60,
    );
  return [...otherMethods, ...narrowedTo(faulty.gross, paidUnder)].map(paidUnder).some(isAlike);
}
