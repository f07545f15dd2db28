import {
  addDays,
  addMonths,
  dateAt,
  dateOfDay,
  dayAt,
  dayOfDate,
  firstDayOf,
  monthOf,
  repeatRotation,
  sundayOf,
} from '@shiftpay/engine';
import type { IsoDate } from '@shiftpay/records';
import type { ReactElement } from 'react';

import { save, useBooks } from '../../books/books';
import { ChoiceInput, FormScreen, TextInput } from '../../forms/inputs';
import { between, date, whole } from '../../forms/notations';
import { useDraft } from '../../forms/useDraft';
import { t } from '../../messages';
import { dateRange, shortDayText, timeRange } from '../../messages/format';
import type { ScreenProps } from '../../navigation/routes';
import { shiftFrom } from '../../pay/usuals';
import { Button } from '../../ui/Button';
import { Card, Columns, List } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Empty } from '../../ui/notices';

const rotationDays = whole(between(1, 62));
const FURTHEST_DAYS = 366;
const SHOWN = 40;

const monthEnd = (day: IsoDate): IsoDate => dateOfDay(firstDayOf(addMonths(monthOf(day), 1)) - 1);

export function RepeatScreen({
  route: {
    params: { workplaceId },
  },
}: ScreenProps<'Repeat'>): ReactElement {
  const { records, store, now } = useBooks();
  const thisWeek = dateOfDay(sundayOf(dayAt(now)));
  const weeks = { lastWeek: addDays(thisWeek, -7), thisWeek };
  const workedLastWeek = records.shifts.some(
    (shift) =>
      shift.workplaceId === workplaceId &&
      sundayOf(dayAt(shift.start)) === dayOfDate(weeks.lastWeek),
  );
  const initial = {
    pattern: (workedLastWeek ? 'lastWeek' : 'thisWeek') as keyof typeof weeks | 'rotation',
    from: date.show(weeks.lastWeek),
    days: '14',
    until: date.show(monthEnd(dateAt(now))),
  };

  const draft = useDraft(initial, ({ pattern }, { read, fail }) => {
    const [from, days] =
      pattern === 'rotation'
        ? [read('from', date), read('days', rotationDays)]
        : [weeks[pattern], 7];
    const until = read('until', date);
    if (from === undefined || days === undefined || until === undefined) return undefined;
    if (until < from) return fail('until', t('repeat.tooEarly', { date: date.show(until) }));
    if (dayOfDate(until) - dayOfDate(from) > FURTHEST_DAYS)
      return fail('until', t('repeat.tooFar'));
    return { workplaceId, from, days, until };
  });
  const { result, values } = draft;
  const placed = result ? repeatRotation(records, result, now) : [];
  const addsNothing = result !== undefined && placed.length === 0;
  const submit = draft.submit(async (rotation) => {
    const shifts = repeatRotation(await store.whole(), rotation, now).map((one) =>
      shiftFrom(store, one),
    );
    if (await save(store, shifts, t('repeat.added', { count: shifts.length }))) draft.leave();
  });

  return (
    <FormScreen
      draft={draft}
      onSubmit={addsNothing ? undefined : submit}
      footer={
        <Button
          label={t('repeat.add', { count: placed.length })}
          disabled={addsNothing}
          onPress={submit}
        />
      }
    >
      <Card>
        <ChoiceInput
          name="pattern"
          label={t('repeat.what')}
          hint={result && dateRange(result.from, addDays(result.from, result.days - 1))}
          options={(['lastWeek', 'thisWeek', 'rotation'] as const).map((pattern) => [
            pattern,
            t(`repeat.${pattern}`),
          ])}
        />
        {values.pattern === 'rotation' ? (
          <Columns>
            <TextInput name="from" label={t('repeat.from')} notation={date} />
            <TextInput
              name="days"
              label={t('repeat.days')}
              notation={rotationDays}
              keypad="whole"
            />
          </Columns>
        ) : null}
        <TextInput name="until" label={t('absence.to')} hint={t('repeat.skips')} notation={date} />
      </Card>
      {result && placed.length === 0 ? <Empty icon="repeat" text={t('repeat.nothing')} /> : null}
      <List>
        {placed.slice(0, SHOWN).map((shift) => (
          <ListRow
            key={shift.start}
            title={shortDayText(dateAt(shift.start))}
            value={timeRange(shift)}
          />
        ))}
        {placed.length > SHOWN ? (
          <ListRow title={t('andMore', { count: placed.length - SHOWN })} />
        ) : null}
      </List>
    </FormScreen>
  );
}
