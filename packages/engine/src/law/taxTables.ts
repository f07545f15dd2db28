import type { Agorot, BasisPoints, Month } from '@shiftpay/records';

import { inForceOn } from './dated';

export type InsuranceRates = readonly [reduced: BasisPoints, full: BasisPoints];

/** Monthly figures. A table holds from its month until the next one. */
export interface TaxTable {
  from: Month;
  source: string;
  /** The top rate includes the surtax. */
  brackets: readonly (readonly [upTo: Agorot | null, rate: BasisPoints])[];
  creditPoint: Agorot;
  secondJobRate: BasisPoints;
  insurance: {
    reducedUpTo: Agorot;
    ceiling: Agorot;
    national: InsuranceRates;
    /** These two are unknown for 2024, where the usual rates stand in. */
    national67To70: InsuranceRates;
    nationalWomanPastRetirement: InsuranceRates;
    health: InsuranceRates;
  };
  pensionCredit: {
    rate: BasisPoints;
    incomeShare: BasisPoints;
    incomeCeiling: Agorot;
    leastDeposit: Agorot;
  };
  averageWage: Agorot;
  studyFundCeiling: Agorot;
  studyFundExemptRate: BasisPoints;
  shiftCredit: { rate: BasisPoints; cap: Agorot; incomeCeiling: Agorot };
}

const taxTables: readonly [TaxTable, ...TaxTable[]] = [
  {
    from: '2024-01',
    source:
      'https://www.gov.il/BlobFolder/generalpage/income-tax-monthly-deductions-booklet/he/generalInformation_income-tax-monthly-deductions-booklet_monthly-deductions-booklet-2024.pdf',
    brackets: [
      [701000, 1000],
      [1006000, 1400],
      [1615000, 2000],
      [2244000, 3100],
      [4669000, 3500],
      [6013000, 4700],
      [null, 5000],
    ],
    creditPoint: 24200,
    secondJobRate: 4700,
    insurance: {
      reducedUpTo: 752200,
      ceiling: 4903000,
      national: [40, 700],
      national67To70: [40, 700],
      nationalWomanPastRetirement: [40, 700],
      health: [310, 500],
    },
    pensionCredit: { rate: 3500, incomeShare: 700, incomeCeiling: 970000, leastDeposit: 18900 },
    averageWage: 1253600,
    studyFundCeiling: 1571200,
    studyFundExemptRate: 750,
    shiftCredit: { rate: 1500, cap: 104500, incomeCeiling: 1192000 },
  },
  {
    from: '2025-01',
    source:
      'https://www.gov.il/BlobFolder/generalpage/income-tax-monthly-deductions-booklet/he/generalInformation_income-tax-monthly-deductions-booklet_monthly-deductions-booklet-2025.pdf',
    brackets: [
      [701000, 1000],
      [1006000, 1400],
      [1615000, 2000],
      [2244000, 3100],
      [4669000, 3500],
      [6013000, 4700],
      [null, 5000],
    ],
    creditPoint: 24200,
    secondJobRate: 4700,
    insurance: {
      reducedUpTo: 752200,
      ceiling: 5069500,
      national: [104, 700],
      national67To70: [70, 486],
      nationalWomanPastRetirement: [72, 507],
      health: [323, 516],
    },
    pensionCredit: { rate: 3500, incomeShare: 700, incomeCeiling: 970000, leastDeposit: 18900 },
    averageWage: 1331600,
    studyFundCeiling: 1571200,
    studyFundExemptRate: 750,
    shiftCredit: { rate: 1500, cap: 104500, incomeCeiling: 1192000 },
  },
  {
    from: '2025-02',
    source:
      'https://www.gov.il/BlobFolder/generalpage/income-tax-monthly-deductions-booklet/he/generalInformation_income-tax-monthly-deductions-booklet_monthly-deductions-booklet-2025.pdf',
    brackets: [
      [701000, 1000],
      [1006000, 1400],
      [1615000, 2000],
      [2244000, 3100],
      [4669000, 3500],
      [6013000, 4700],
      [null, 5000],
    ],
    creditPoint: 24200,
    secondJobRate: 4700,
    insurance: {
      reducedUpTo: 752200,
      ceiling: 5069500,
      national: [104, 700],
      national67To70: [70, 486],
      nationalWomanPastRetirement: [72, 507],
      health: [323, 517],
    },
    pensionCredit: { rate: 3500, incomeShare: 700, incomeCeiling: 970000, leastDeposit: 18900 },
    averageWage: 1331600,
    studyFundCeiling: 1571200,
    studyFundExemptRate: 750,
    shiftCredit: { rate: 1500, cap: 104500, incomeCeiling: 1192000 },
  },
  {
    from: '2026-01',
    source:
      'https://www.gov.il/BlobFolder/generalpage/income-tax-monthly-deductions-booklet/he/generalInformation_income-tax-monthly-deductions-booklet_monthly-deductions-booklet-2026.pdf',
    brackets: [
      [701000, 1000],
      [1006000, 1400],
      [1900000, 2000],
      [2510000, 3100],
      [4669000, 3500],
      [6013000, 4700],
      [null, 5000],
    ],
    creditPoint: 24200,
    secondJobRate: 4700,
    insurance: {
      reducedUpTo: 770300,
      ceiling: 5191000,
      national: [104, 700],
      national67To70: [70, 486],
      nationalWomanPastRetirement: [72, 507],
      health: [323, 517],
    },
    pensionCredit: { rate: 3500, incomeShare: 700, incomeCeiling: 970000, leastDeposit: 18900 },
    averageWage: 1376900,
    studyFundCeiling: 1571200,
    studyFundExemptRate: 750,
    shiftCredit: { rate: 1500, cap: 104500, incomeCeiling: 1192000 },
  },
];

/** A month outside the tables takes the nearest. */
export function taxTableFor(month: Month): TaxTable {
  return inForceOn(taxTables, month) ?? taxTables[0];
}
