export type PayFigureId =
  | 'hours'
  | 'dailyTravel'
  | 'monthlyTravel'
  | 'addition'
  | 'recurringAddition'
  | 'tips'
  | 'tipsAboveWage'
  | 'sickPay'
  | 'vacationPay'
  | 'holidayPay'
  | 'reservePay'
  | 'recuperationPay'
  | 'shiftDeduction'
  | 'recurringDeduction'
  | 'cashTips';

export const payInputUnits = {
  seconds: 'seconds',
  hourlyRate: 'agorot',
  payRate: 'basisPoints',
  supplement: 'basisPoints',
  days: 'count',
  dayAmount: 'agorot',
  averageDay: 'seconds',
  averagedDays: 'count',
  passPrice: 'agorot',
  tips: 'agorot',
  wageFromTips: 'agorot',
  employerTopUp: 'agorot',
  serviceDays: 'count',
  daysBeyondBalance: 'count',
} as const;
