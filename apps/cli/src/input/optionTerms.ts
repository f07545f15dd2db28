import type { DatedChange, TaxTerms, Terms } from '@shiftpay/records';

import { Refusal } from '../terminal';
import type { TimesheetOptions } from './inputOptions';

/** An option that was not given must leave the engine's default in force. */
function given<Values extends object>(values: Values): Values {
  return Object.fromEntries(
    Object.entries(values).filter(([, set]) => set !== undefined),
  ) as Values;
}

function firstTerms(options: TimesheetOptions): Partial<Terms> {
  const { travelMonthly, coordinatedRate, weeklyStandard, eveStandard } = options;
  const secondJob = options.secondJob ? 'second' : undefined;
  return given<Partial<Terms>>({
    workWeek: options.workWeek,
    dailyStandard: options.dailyStandard,
    weeklyStandard: weeklyStandard === 'off' ? null : weeklyStandard,
    eveStandard: eveStandard === 'off' ? null : eveStandard,
    shortWeekday: options.shortDay,
    paidBreaks: options.paidBreaks,
    eveningSupplement: options.eveningSupplement,
    nightSupplement: options.nightSupplement,
    restRate: options.restRate,
    restOvertime: options.sabbathOvertime,
    weeklyRest: options.restWindow,
    religiousHolidays: options.religiousHolidays,
    independenceDay: options.independenceDay,
    travelMode: travelMonthly === undefined ? 'daily' : 'monthly',
    travelAmount: travelMonthly ?? options.travelDaily,
    travelPassCap: options.travelPass,
    tipsMode: options.tipsMode,
    pensionRate: options.pension,
    pensionBase: options.pensionBase,
    pensionCapped: options.pensionCapped,
    studyFundRate: options.studyFund,
    studyFundEmployerRate: options.studyFundEmployer,
    taxRole: coordinatedRate === undefined ? secondJob : 'coordinated',
    coordinatedTaxRate: coordinatedRate,
    insuranceCoordinated: options.insuranceCoordinated,
    shiftCredit: options.shiftCredit,
    yearToDateTax: options.yearToDate,
  });
}

export function workplaceTerms(options: TimesheetOptions): DatedChange<Terms>[] {
  const rates = [...(options.rate ?? [])].sort((a, b) =>
    (a.from ?? '') < (b.from ?? '') ? -1 : 1,
  );
  if (rates[0]?.from !== null) {
    throw new Refusal('a timesheet needs the hourly rate, with no date: --rate 40');
  }
  if (new Set(rates.map(({ from }) => from)).size < rates.length) {
    throw new Refusal('--rate is given twice for the same date; date a raise as 44@2027-01-15');
  }
  return rates.map(({ from, hourlyRate }) => ({
    from,
    set: { ...(from === null && firstTerms(options)), hourlyRate },
  }));
}

export function taxTerms(options: TimesheetOptions): Partial<TaxTerms> {
  const {
    settlement: key = null,
    settlementRate: rate = null,
    settlementCeiling: annualCeiling = null,
  } = options;
  if (key === null && (rate === null) !== (annualCeiling === null)) {
    throw new Refusal('with no --settlement, give both --settlement-rate and --settlement-ceiling');
  }
  return given<Partial<TaxTerms>>({
    creditPoints: options.points,
    settlement: (key ?? rate) === null ? undefined : { key, rate, annualCeiling },
    pensionCredit: options.pensionCredit,
    insuranceClass: options.insuranceClass,
  });
}
