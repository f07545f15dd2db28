export type TaxFigureId =
  | 'incomeTax'
  | 'band'
  | 'pointsCredit'
  | 'pensionCredit'
  | 'settlementCredit'
  | 'shiftCredit'
  | 'taxPaidEarlier'
  | 'nationalInsurance'
  | 'healthTax'
  | 'pension'
  | 'studyFund';

export const taxInputUnits = {
  base: 'agorot',
  rate: 'basisPoints',
  points: 'count',
  pointValue: 'agorot',
  months: 'count',
} as const;
