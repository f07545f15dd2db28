import {
  amountText,
  type CheckBlock,
  type Finding,
  type FindingId,
  type Verdict,
} from '@shiftpay/engine';

export const verdictTexts: Record<Verdict, string> = {
  matches: 'Matches, within payroll rounding.',
  explained: 'Explained by a lawful difference.',
  underpaid: 'Underpaid: worth asking about.',
  unexplained: 'Unexplained: it differs, and is not below what a lawful method gives.',
};

export const ABSENCE_PAY_QUESTION = [
  "The absences' pay is not counted as owed: it assumes an average day and a large enough balance.",
  'If the estimate is right, add --absence-pay-owed.',
];

export const blockTexts: Record<CheckBlock, string> = {
  nothingLogged: 'nothing is logged in that month',
  overlap: 'shifts overlap',
  absenceOnWorkDay: 'a day has both a shift and an absence',
  runningShift: 'a clock is still running',
  futureShift: 'shifts are still in the future',
  noLocation: 'no locality is set, so Sabbath times are unknown',
};

const texts: Record<FindingId, string> = {
  addedRestRates: 'rest-day overtime is added (175%, 200%)',
  multipliedRestRates: 'rest-day overtime is multiplied (187.5%, 225%)',
  skyEdges: 'the Sabbath starts or ends up to 30 minutes from our times',
  independenceHours: 'Independence Day has other hours',
  nineHourDay: 'overtime starts after 9 hours',
  separateDays: 'shifts over 3 hours apart are separate days',
  saturdayNight: 'Saturday night counts in the other week',
  lastNight: "a month's last night is split or paid in the other month",
  monthlyTips: "tips are set against the month's wage",
  cashTips: 'cash tips are left off the payslip',
  legalRestRate: 'rest days pay the legal 150%',
  legalRestWindow: 'the rest day runs from candle lighting to nightfall',
  legalStandards: "overtime follows the law's standards",
  noSupplements: 'no evening or night supplement is paid',
  unpaidBreaks: 'breaks are unpaid',
  noMarkedDates: 'marked dates pay the plain rate',
  pensionOnRegularPay: 'the pension is on regular pay',
  pensionOnGross: 'the pension is on gross',
  pensionCapped: 'the pension stops at the average wage',
  noPension: 'no pension is deducted',
  yearToDateTax: 'tax is computed on the year to date',
  wholeShekels: 'deductions are rounded to whole shekels',
  creditPoints: 'the employer seems to use # credit points; form 101 corrects them',
  missingShift: 'a shift is missing',
  lowerRate: 'the hours are paid at # an hour',
  dailyOvertime: 'daily overtime is not paid in full',
  weeklyOvertime: 'weekly overtime is not paid',
  nightStandard: 'nights are paid on the day standard',
  eveStandard: 'eves of rest days are paid on the full standard',
  missedSabbath: 'the weekly rest earns no premium',
  missedHoliday: 'a holiday earns no premium',
  breaksNotTaken: 'breaks of # minutes are deducted that are not in the timesheet',
  minutesAsDecimals: 'minutes are read as decimals (7:30 as 7.30)',
  missingTravel: 'travel is not paid in full',
  missingAdditions: 'additions are not paid in full',
  insuranceNotOwed: 'insurance is deducted that is not owed at this age',
  topRateTax: 'tax is at the top rate, as for a second job',
  otherPayMonth: 'the pay month starts on day #',
  unknownCause: 'gross is short, and the cause is unknown',
  clocksDiffer: 'the clocks may differ, by up to 5 minutes a shift',
  paidMore: 'the payslip pays more than expected',
  linesDiffer: 'the lines differ, and no cause reproduces them',
  deductionsDiffer: 'the deductions differ, and no cause reproduces them',
};

export function findingText({ id, value = 0, belowEnteredTerm }: Finding): string {
  const text = texts[id].replace('#', id === 'lowerRate' ? amountText(value) : String(value));
  return belowEnteredTerm ? `${text}: lawful, but below a term that was entered` : text;
}
