import type { Absence, Agorot, Instant, Month, RecordSet } from '@shiftpay/records';

import { isAbsentOn, usualWeekdays } from '../absences/absenceDates';
import { payForDays } from '../absences/absenceLines';
import { inHundredths } from '../absences/balances';
import { averageDay } from '../absences/dayValue';
import type { HolidayId } from '../calendar/holidays';
import { observedHoliday } from '../calendar/restWindows';
import { restWeekday } from '../calendar/weeklyRest';
import { workplaceIn } from '../hours/job';
import {
  jobShare,
  recuperationDayRate,
  recuperationDays,
  recuperationDaysWithheld,
} from '../law/labour';
import { WHOLE } from '../money/exact';
import { ledgerOf, type Ledger } from '../payslip/ledger';
import { daysIn, payDaysOf } from '../payslip/payMonth';
import { AVERAGED_MONTHS, isRecuperationSeason, proposalRange } from '../payslip/range';
import {
  HOUR,
  addMonths,
  dateOfDay,
  fullYears,
  monthsAfter,
  weekdayOf,
  yearOf,
} from '../time/days';
import { dayAt } from '../time/jerusalem';

/** Pay that depends on facts the app cannot see. Saving `absence` confirms it; `dismiss(key)` declines. */
export interface Proposal {
  key: string;
  absence: Pick<Absence, 'workplaceId' | 'from' | 'to' | 'days'> & {
    type: 'holiday' | 'recuperation';
  };
  holiday: HolidayId | null;
  amount: Agorot;
}

/** Holiday pay is owed after three months' service. */
const SERVICE_MONTHS = 3;
/** With no start date, a log that reaches back this far is reason enough to ask. */
const LOGGED_DAYS = 60;

function holidayProposals(ledger: Ledger, month: Month): Proposal[] {
  const { job, workDays, absences } = ledger;
  const { id: workplaceId, startDate } = job.workplace;
  const { first, end } = payDaysOf(job.workplace, month);
  const worked = workDays.map(({ day }) => day);
  const entitledFrom =
    startDate === null
      ? (worked[0] ?? Infinity) + LOGGED_DAYS
      : monthsAfter(startDate, SERVICE_MONTHS);
  const proposals: Proposal[] = [];
  for (let day = Math.max(first, entitledFrom); day < Math.min(end, dayAt(job.now) + 1); day++) {
    const terms = job.termsOn(day);
    const holiday = observedHoliday(day, terms);
    const date = dateOfDay(day);
    if (!holiday || weekdayOf(day) === restWeekday(terms.weeklyRest)) continue;
    if (!worked.includes(day) && !usualWeekdays(worked, day)?.has(weekdayOf(day))) continue;
    if (absences.some((absence) => isAbsentOn(absence, date))) continue;
    proposals.push({
      key: `holiday:${date}`,
      absence: { workplaceId, type: 'holiday', from: date, to: date, days: null },
      holiday,
      amount: averageDay(ledger, month, day).amount,
    });
  }
  return proposals;
}

function recuperationProposals({ job, workDays, absences }: Ledger, month: Month): Proposal[] {
  const { id: workplaceId, startDate } = job.workplace;
  const payDays = payDaysOf(job.workplace, month);
  const date = dateOfDay(payDays.end - 1);
  const years = startDate === null ? 0 : fullYears(startDate, date);
  const paid = absences.some(
    ({ type, from }) => type === 'recuperation' && yearOf(from) === yearOf(date),
  );
  if (!isRecuperationSeason(month) || years < 1 || paid) return [];
  const monthlySeconds = Array.from({ length: AVERAGED_MONTHS }, (_, back) =>
    daysIn(workDays, payDaysOf(job.workplace, addMonths(month, -1 - back))).reduce(
      (sum, { regularSeconds }) => sum + regularSeconds,
      0,
    ),
  ).filter((seconds) => seconds > 0);
  if (monthlySeconds.length === 0) return [];
  const average = Math.round(monthlySeconds.reduce((a, b) => a + b) / monthlySeconds.length);
  const share = jobShare(average);
  const monthlyPay = (average * job.termsOn(payDays.first).hourlyRate) / HOUR;
  const owed =
    (recuperationDays(years) * share) / WHOLE - recuperationDaysWithheld(date, share, monthlyPay);
  const days = inHundredths(owed);
  return [
    {
      key: `recuperation:${yearOf(date)}`,
      absence: { workplaceId, type: 'recuperation', from: date, to: date, days },
      holiday: null,
      amount: payForDays(days, recuperationDayRate(date)),
    },
  ];
}

export function proposalsFor(
  records: RecordSet,
  workplaceId: string,
  month: Month,
  now: Instant,
): Proposal[] {
  const workplace = workplaceIn(records, workplaceId);
  const range = proposalRange(workplace, month);
  if (!range) return [];
  const ledger = ledgerOf(records, workplaceId, range, now);
  return [...holidayProposals(ledger, month), ...recuperationProposals(ledger, month)].filter(
    ({ key }) => !workplace.dismissed.includes(key),
  );
}
