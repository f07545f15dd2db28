import { DAY, weeklyRests } from '@shiftpay/engine';
import type { Supplement, Terms, WeeklyRest, Workplace } from '@shiftpay/records';

/** A workplace and its terms as one value for each field of the form. */
export function flatten(workplace: Workplace, terms: Terms) {
  const {
    weeklyRest,
    eveningSupplement: evening,
    nightSupplement: night,
    restEntryShift,
    restExitShift,
    ...plain
  } = terms;
  const { payMonthStart, startDate, pensionStart, openingBalance, openingTotals } = workplace;
  const fixed = weeklyRest.mode === 'fixed' ? weeklyRest : weeklyRests.guarding;
  return {
    ...plain,
    payMonthStart,
    startDate,
    pensionStart,
    restMode: weeklyRest.mode,
    restStartDay: Math.floor(fixed.start / DAY),
    restStartTime: fixed.start % DAY,
    restEndDay: Math.floor(fixed.end / DAY),
    restEndTime: fixed.end % DAY,
    restEntryMinutes: restEntryShift / 60,
    restExitMinutes: restExitShift / 60,
    eveningRate: evening?.rate ?? null,
    eveningFrom: evening?.start ?? 16 * 3600,
    eveningTo: evening?.end ?? 22 * 3600,
    nightRate: night?.rate ?? null,
    nightFrom: night?.start ?? 22 * 3600,
    nightTo: night?.end ?? 6 * 3600,
    balanceDate: openingBalance?.date ?? null,
    sickBalance: openingBalance?.sick ?? null,
    vacationBalance: openingBalance?.vacation ?? null,
    totalsThrough: openingTotals?.through ?? null,
    totalsGross: openingTotals?.gross ?? 0,
    totalsPension: openingTotals?.pension ?? 0,
    totalsTax: openingTotals?.incomeTax ?? 0,
  };
}

export type Flat = ReturnType<typeof flatten>;
export type Undated = Pick<
  Workplace,
  'payMonthStart' | 'startDate' | 'pensionStart' | 'openingBalance' | 'openingTotals'
>;

export function unflatten(flat: Flat): { undated: Undated; terms: Terms } {
  const {
    payMonthStart,
    startDate,
    pensionStart,
    restMode,
    restStartDay,
    restStartTime,
    restEndDay,
    restEndTime,
    restEntryMinutes,
    restExitMinutes,
    eveningRate,
    eveningFrom,
    eveningTo,
    nightRate,
    nightFrom,
    nightTo,
    balanceDate,
    sickBalance,
    vacationBalance,
    totalsThrough,
    totalsGross,
    totalsPension,
    totalsTax,
    ...plain
  } = flat;
  const supplement = (start: number, end: number, rate: number | null): Supplement | null =>
    rate ? { start, end, rate } : null;
  const weeklyRest: WeeklyRest =
    restMode === 'fixed'
      ? {
          mode: restMode,
          start: restStartDay * DAY + restStartTime,
          end: restEndDay * DAY + restEndTime,
        }
      : { mode: restMode };
  return {
    undated: {
      payMonthStart,
      startDate,
      pensionStart,
      openingBalance:
        balanceDate === null
          ? null
          : { date: balanceDate, sick: sickBalance, vacation: vacationBalance },
      openingTotals:
        totalsThrough === null
          ? null
          : {
              through: totalsThrough,
              gross: totalsGross,
              pension: totalsPension,
              incomeTax: totalsTax,
            },
    },
    terms: {
      ...plain,
      weeklyRest,
      restEntryShift: Math.round(restEntryMinutes * 60),
      restExitShift: Math.round(restExitMinutes * 60),
      eveningSupplement: supplement(eveningFrom, eveningTo, eveningRate),
      nightSupplement: supplement(nightFrom, nightTo, nightRate),
    },
  };
}
