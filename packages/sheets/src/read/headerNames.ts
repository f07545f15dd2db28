const columnRoles = [
  'date',
  'start',
  'end',
  'range',
  'endDate',
  'breakMinutes',
  'breakHours',
  'break',
  'breakStart',
  'breakEnd',
  'workplace',
  'note',
  'hours',
  'weekday',
] as const;

/** `range` is a cell with both times, and `break` a length whose header gives no unit. */
export type ColumnRole = (typeof columnRoles)[number];

/** Best first: where a file has both "Client" and "Project", the earlier name wins. */
const names: Partial<Record<ColumnRole, string>> = {
  date: `start date, date, work date, shift date, date in, date worked, תאריך התחלה, תאריך כניסה,
    תאריך, תאריך עבודה, תאריך משמרת, תאריך המשמרת`,
  start: `actual start, start actual, actual in, כניסה בפועל, התחלה בפועל, start, start time,
    clocked in, clock in, time in, in, in time, time started, started, from,
    check in, punch in, shift start, start at, begin, from time, התחלה, שעת התחלה, כניסה, שעת כניסה,
    מועד כניסה, זמן כניסה, זמן התחלה, תחילת משמרת, תחילת עבודה, משעה, תאריך ושעת כניסה,
    תאריך ושעת התחלה`,
  end: `actual end, end actual, actual out, יציאה בפועל, סיום בפועל, end, end time,
    clocked out, clock out, time out, out, out time, time ended, ended, to, stop,
    check out, punch out, shift end, end at, finish, finish time, stop time, until, to time, סיום,
    שעת סיום, יציאה, שעת יציאה, מועד יציאה, זמן יציאה, זמן סיום, סוף משמרת, סיום משמרת, סיום עבודה,
    סוף, עד שעה, עד, תאריך ושעת יציאה, תאריך ושעת סיום`,
  endDate: 'end date, stop date, date out, תאריך סיום, תאריך יציאה',
  workplace: `workplace, job, employer, company, מקום עבודה, מקום העבודה, שם מקום העבודה, מעסיק,
    שם המעסיק, עבודה, client, customer, לקוח, project, פרויקט, activity name`,
  note: 'note, notes, comment, comments, remarks, description, הערה, הערות, תיאור',
  hours: `hours, total hours, hours worked, duration, total, סהכ שעות, שעות, שעות עבודה, סהכ, משך`,
  weekday: 'weekday, day, day of week, יום, יום בשבוע',
};

const BREAK = /break|pause|lunch|הפסק/;
const breakKinds: [RegExp, ColumnRole | null][] = [
  [
    /^paid|בתשלום|type|count|allowance|price|cost|סוג|מספר|(excl|incl|without|after|less|minus|ללא|כולל|אחרי|בניכוי)/,
    null,
  ],
  [/end|until|finish|back|return|(break|lunch)in$|סיום|סוף|חזרה|מהפסקה/, 'breakEnd'],
  [/start|begin|from|out$|תחיל|התחל|להפסקה|יציאה/, 'breakStart'],
  [/min|דק/, 'breakMinutes'],
  [/hour|hr|שעות/, 'breakHours'],
];
const MAX_HEADER_LENGTH = 40;

/** Letters alone, so that case, spacing, quotes, numbering and direction marks do not matter. */
function keyOf(header: string): string {
  return header.toLowerCase().replace(/[^a-zא-ת]/g, '');
}

interface HeaderMatch {
  role: ColumnRole;
  rank: number;
}

const known = new Map<string, HeaderMatch>(
  columnRoles.flatMap((role) =>
    (names[role]?.split(',') ?? []).map((name, rank) => [keyOf(name), { role, rank }] as const),
  ),
);

/** Without what is in brackets, or by either half of a header in two languages. */
function looseMatch(header: string): HeaderMatch | null {
  const key = keyOf(header.replace(/[([].*[)\]]/, ''));
  const [hebrew, english] = [/[a-z]/g, /[א-ת]/g].map((other) => known.get(key.replace(other, '')));
  return known.get(key) ?? (hebrew && hebrew.role === english?.role ? hebrew : null);
}

export function roleOfHeader(header: string): HeaderMatch | null {
  if (header.length > MAX_HEADER_LENGTH) return null;
  const key = keyOf(header);
  if (!BREAK.test(key)) return known.get(key) ?? looseMatch(header);
  const unpaid = key.replace(/(ללא|לאב)תשלום/, '');
  const [, role = 'break'] = breakKinds.find(([pattern]) => pattern.test(unpaid)) ?? [];
  return role && { role, rank: 0 };
}
