/**
 * The law behind each figure. The app's catalogue holds each one's citation, as `law.ID`.
 * `settled` is false where it rests on practice or one source.
 */
export const sources = {
  agreement: { settled: true },
  dailyStandard: { settled: true },
  overtime: { settled: true },
  weeklyOvertime: { settled: true },
  nightWork: { settled: true },
  supplementInBase: { settled: true },
  restDayPay: { settled: true },
  restDayOvertime: { settled: true },
  weeklyRest36: { settled: true },
  holidayWork: { settled: true },
  independenceDay: { settled: false },
  travel: { settled: true },
  tips: { settled: true },
  sickPay: { settled: true },
  annualLeave: { settled: true },
  holidayPay: { settled: false },
  recuperation: { settled: true },
  reserveDuty: { settled: false },
  minimumWage: { settled: true },
  youthWage: { settled: true },
  youthHours: { settled: true },
  overtimePermit: { settled: true },
  restBetweenDays: { settled: true },
  nightLimit: { settled: true },
  taxBrackets: { settled: true },
  creditPoints: { settled: true },
  pensionCredit: { settled: true },
  settlementCredit: { settled: true },
  shiftCredit: { settled: false },
  secondJob: { settled: true },
  nationalInsurance: { settled: true },
  healthTax: { settled: true },
  pension: { settled: true },
} as const;

export type SourceId = keyof typeof sources;
