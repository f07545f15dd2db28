import { dateAt } from '@shiftpay/engine';
import { isSample, newWorkplace, type RecordSet, type StoredRecord } from '@shiftpay/records';
import type { Timesheet } from '@shiftpay/sheets/read';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { useBooks } from '../../books/books';
import { ChoiceInput, FormScreen, TextInput } from '../../forms/inputs';
import { hourlyRate } from '../../forms/notations';
import { useDraft } from '../../forms/useDraft';
import { t } from '../../messages';
import { dateRange, dateText, ownText, timeRange } from '../../messages/format';
import { workplaceOptions } from '../../pay/WorkplaceSwitcher';
import { Button } from '../../ui/Button';
import { Group } from '../../ui/Group';
import { Card, List, Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useObserved } from '../../ui/useObserved';
import { Remarks } from './ReadingChoices';
import type { Reader } from './useTimesheet';

const NEW = 'new';
const SHOWN = 50;
/** More names than this is a column of something else. */
const MOST_WORKPLACES = 30;

function targetsOf(reader: Reader, { shifts }: Timesheet, records: RecordSet, inView: string) {
  const own = records.workplaces.filter((workplace) => !isSample(workplace));
  const matches = [...reader.matchWorkplaces(shifts, own, records.shifts)];
  const crowded = matches.length > MOST_WORKPLACES;
  const fallback = own.some(({ id }) => id === inView) ? inView : NEW;
  return (crowded ? [['', null] as const] : matches).map(([name, id]) => ({
    name,
    target: id ?? (name === '' ? fallback : NEW),
    rate: '',
  }));
}

interface Props {
  reader: Reader;
  sheet: Timesheet;
  /** Gives whether it was saved. */
  onImport: (records: StoredRecord[], shifts: number) => Promise<boolean>;
  children: ReactNode;
}

/** What will be added, what is already there, and each bad row. */
export function ImportPreview({ reader, sheet, onImport, children }: Props): ReactElement {
  const { workplace, store, now } = useBooks();
  // A screen's own records can lag, and a shift that they lack would be added twice.
  const { records } = useObserved(store.contents);
  const [initial] = useState(() => targetsOf(reader, sheet, records, workplace?.id ?? ''));
  const [newIds] = useState(() => initial.map(() => store.newId()));
  const draft = useDraft({ targets: initial }, ({ targets }, { read }) =>
    targets.flatMap(({ name, target }, index) => {
      if (target !== NEW) return [];
      const terms = [
        { from: null, set: { hourlyRate: read(`targets.${index}.rate`, hourlyRate) } },
      ];
      return [
        newWorkplace({
          id: newIds[index] ?? '',
          name: name || t('screens.WorkplaceEdit'),
          createdAt: now * 1000 + index,
          terms,
        }),
      ];
    }),
  );
  const { targets } = draft.values;
  const ids = targets.map(({ target }, index) => (target === NEW ? newIds[index] : target)).join();

  const { fresh, alreadyThere, overlapping } = useMemo(() => {
    const list = ids.split(',');
    const byName = new Map(initial.map(({ name }, index) => [name, list[index]]));
    return reader.planImport(
      sheet.shifts,
      records.shifts,
      (name) => byName.get(name) ?? list[0] ?? '',
      store.newId,
    );
  }, [reader, sheet, records.shifts, initial, ids, store]);
  const inOrder = useMemo(() => [...fresh].sort((a, b) => a.start - b.start), [fresh]);
  const [first, last] = [inOrder[0], inOrder[inOrder.length - 1]];

  const submit = draft.submit((workplaces) =>
    onImport(
      [
        ...workplaces.filter(({ id }) => fresh.some(({ workplaceId }) => workplaceId === id)),
        ...fresh,
      ],
      fresh.length,
    ),
  );
  const label = t('import.add', { count: fresh.length });
  return (
    <FormScreen
      draft={draft}
      footer={
        <Button
          label={sheet.problems.length > 0 ? t('import.withoutBad', { add: label }) : label}
          disabled={fresh.length === 0}
          onPress={submit}
        />
      }
    >
      <List>
        <ListRow
          strong
          title={t('import.fresh')}
          value={String(fresh.length)}
          testID="import-fresh"
          subtitle={first && last && dateRange(dateAt(first.start), dateAt(last.start))}
        />
        <ListRow
          title={t('import.alreadyThere')}
          value={String(alreadyThere.length)}
          testID="import-known"
        />
        {overlapping > 0 ? (
          <ListRow
            icon="alert"
            color="warn"
            title={t('import.overlapping')}
            value={String(overlapping)}
          />
        ) : null}
        {first ? (
          <Group title={t('import.showShifts')}>
            {inOrder.slice(0, SHOWN).map(({ id, start, end }) => (
              <Row key={id} spread>
                <Text>{dateText(dateAt(start))}</Text>
                <Text>{timeRange({ start, end: end ?? start })}</Text>
              </Row>
            ))}
            {fresh.length > SHOWN ? (
              <Text variant="small">{t('andMore', { count: fresh.length - SHOWN })}</Text>
            ) : null}
          </Group>
        ) : null}
      </List>
      <Remarks
        open
        title={t('import.badRows', { count: sheet.problems.length })}
        remarks={sheet.problems}
      />
      <Remarks
        open={false}
        title={t('import.notices', { count: sheet.notices.length })}
        remarks={sheet.notices}
      />
      {targets.map(({ name, target }, index) => (
        <Card key={name}>
          <ChoiceInput
            name={`targets.${index}.target`}
            label={name ? t('import.whichFor', { name: ownText(name) }) : t('import.which')}
            options={[
              ...workplaceOptions(records.workplaces.filter((one) => !isSample(one))),
              [NEW, t('import.newWorkplace')],
            ]}
          />
          {target === NEW ? (
            <TextInput
              name={`targets.${index}.rate`}
              label={t('terms.hourlyRate')}
              notation={hourlyRate}
            />
          ) : null}
        </Card>
      ))}
      {children}
    </FormScreen>
  );
}
