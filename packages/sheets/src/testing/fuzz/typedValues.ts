import assert from 'node:assert/strict';

import { parseHours, parseHundredths, parseTimeOfDay, parseTimeRange } from '@shiftpay/engine';
import fc from 'fast-check';

import { fuzz } from './fuzzing';

function wholeNumbersOrRefusal(text: string) {
  for (const parse of [parseHundredths, parseHours, parseTimeOfDay, parseTimeRange]) {
    const { ok, value, problem } = parse(text);
    const numbers = typeof value === 'object' ? Object.values(value) : [value];
    assert(ok ? numbers.every(Number.isSafeInteger) : typeof problem === 'string', parse.name);
  }
}

const unit = fc.constantFrom(...'0123456789:.,- apm₪–\u200f');
const pasted = fc.string({ unit, minLength: 1, maxLength: 3 }).map((text) => text.repeat(100_000));

async function main() {
  await fuzz(fc.string({ unit, maxLength: 14 }), 2500, wholeNumbersOrRefusal);
  await fuzz(fc.string({ unit: 'binary' }), 500, wholeNumbersOrRefusal);
  await fuzz(pasted, 60, wholeNumbersOrRefusal);
}

void main();
