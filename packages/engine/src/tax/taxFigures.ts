export type TaxFigureId = 'incomeTax' | 'nationalInsurance' | 'healthTax' | 'pension' | 'studyFund';
export const taxInputUnits = {} as const;
