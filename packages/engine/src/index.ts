export { absenceDates, suggestSkipped } from './absences/absenceDates';
export { asOneIllness, givingWayTo, shiftsDuring } from './absences/neighbours';
export { balancesOn } from './absences/balances';
export { dayNameOn, type HolidayId, type ObservanceId } from './calendar/holidays';
export type { RestWindow } from './calendar/restWindows';
export { usualCandleMinutes } from './calendar/sky';
export * from './calendar/suggestedDates';
export * from './calendar/weeklyRest';
export { checkSlip } from './check/checkSlip';
export * from './check/slipCheck';
export * from './figures/figure';
export { restWindowsOn } from './hours/job';
export { clashesWith } from './hours/overlap';
export { paidSpans, shiftEnd } from './hours/paidTime';
export { shiftGross } from './hours/wages';
export * from './hours/workDay';
export * from './law/settlements';
export * from './law/sources';
export * from './money/amountText';
export { everyPayslip, loggedMonths } from './payslip/everyPayslip';
export * from './payslip/liveClock';
export { payMonthOf, payPeriodOf } from './payslip/payMonth';
export * from './payslip/payslip';
export { payslipOf, payslipsOf } from './payslip/payslips';
export * from './payslip/preview';
export { shiftRangeFor } from './payslip/range';
export { untilNow } from './payslip/untilNow';
export {
  localitiesNamed,
  localityByCode,
  nearestLocality,
  searchLocalities,
  type Locality,
} from './places/localities';
export * from './plan/clock';
export * from './plan/placing';
export * from './plan/usualShifts';
export * from './questions/proposals';
export * from './questions/questions';
export * from './rights/warning';
export * from './tax/creditPoints';
export * from './terms/changes';
export * from './terms/defaults';
export { taxTermsIn, termsOn } from './terms/inForce';
export * from './terms/startingPoints';
export * from './time/days';
export * from './time/interval';
export * from './time/jerusalem';
export * from './time/timeText';
export * from './typed/parsed';
export * from './year/yearSummary';
