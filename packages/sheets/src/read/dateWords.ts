const months = [
  'jan january ינואר ינו',
  'feb february פברואר פבר',
  'mar march מרץ מרס',
  'apr april אפריל אפר',
  'may מאי',
  'jun june יוני יונ',
  'jul july יולי יול',
  'aug august אוגוסט אוג',
  'sep sept september ספטמבר ספט',
  'oct october אוקטובר אוק',
  'nov november נובמבר נוב',
  'dec december דצמבר דצמ',
];

const weekdays = [
  'sun sunday ראשון א',
  'mon monday שני ב',
  'tue tues tuesday שלישי ג',
  'wed wednesday רביעי ד',
  'thu thur thurs thursday חמישי ה',
  'fri friday שישי ו',
  'sat saturday שבת ש',
];

function indexOfWords(lists: readonly string[]): Map<string, number> {
  return new Map(lists.flatMap((list, index) => list.split(' ').map((word) => [word, index])));
}

const monthIndex = indexOfWords(months);
const weekdayIndex = indexOfWords(weekdays);

/** 1 is January. Hebrew dates say "in January". */
export function monthNamed(word: string): number | null {
  const index = monthIndex.get(word.toLowerCase()) ?? monthIndex.get(word.replace(/^[בל]/, ''));
  return index === undefined ? null : index + 1;
}

/** 0 is Sunday. */
export function weekdayNamed(text: string): number | null {
  return weekdayIndex.get(text.toLowerCase().replace(/יום|[^a-zא-ת]/g, '')) ?? null;
}
