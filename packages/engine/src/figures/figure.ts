import type { Agorot } from '@shiftpay/records';

import type { SourceId } from '../law/sources';
import { taxInputUnits, type TaxFigureId } from '../tax/taxFigures';
import { payInputUnits, type PayFigureId } from './payFigures';

type InputUnit = 'agorot' | 'seconds' | 'basisPoints' | 'count';
export type FigureId = PayFigureId | TaxFigureId;

/** How to show each input of a figure. */
export const inputUnits = { ...payInputUnits, ...taxInputUnits } satisfies Record<
  string,
  InputUnit
>;

export type InputName = keyof typeof inputUnits;

/** An amount with all that explains it, so that a screen never has to recalculate. */
export interface Figure {
  id: FigureId;
  /** Rounded once. Deductions and credits are positive. */
  amount: Agorot;
  inputs: Partial<Record<InputName, number>>;
  law: readonly SourceId[];
  /** The steps behind it, such as tax brackets and credits. */
  parts?: readonly Figure[];
  /** The worker's own name for an addition or deduction. */
  label?: string;
  shiftIds?: readonly string[];
  absenceId?: string;
}
