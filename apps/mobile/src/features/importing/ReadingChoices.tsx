import type { ColumnRole, RowNotice, RowProblem, RowRemark } from '@shiftpay/sheets/read';
import type { ReactElement } from 'react';

import { t } from '../../messages';
import { dayText, joined, ownText } from '../../messages/format';
import { Choice } from '../../ui/Choice';
import { Group } from '../../ui/Group';
import { Card, List } from '../../ui/layout';
import { Text } from '../../ui/Text';
import type { Choices, Reading } from './useTimesheet';

const offered = [
  'date',
  'start',
  'end',
  'range',
  'endDate',
  'breakMinutes',
  'note',
  'workplace',
] as const satisfies ColumnRole[];
const MOST_COLUMNS = 30;
const MOST_REMARKS = 200;

export function Remarks({
  title,
  remarks,
  open,
}: {
  title: string;
  remarks: readonly RowRemark<RowProblem | RowNotice>[];
  open: boolean;
}): ReactElement | null {
  if (remarks.length === 0) return null;
  return (
    <List>
      <Group title={title} startsOpen={open}>
        {remarks.slice(0, MOST_REMARKS).map(({ sheet, line, code, value }, index) => (
          <Text key={index} variant="small" color="text">
            {joined(sheet && ownText(sheet), t('import.line', { line }))}:{' '}
            {t(`rows.${code}`, { value: ownText(value) })}
          </Text>
        ))}
        {remarks.length > MOST_REMARKS ? (
          <Text variant="small">{t('andMore', { count: remarks.length - MOST_REMARKS })}</Text>
        ) : null}
      </Group>
    </List>
  );
}

/** How the file was read, and the way to correct it. */
export function ReadingChoices({
  reading: { survey, choices, sheet },
  choose,
}: {
  reading: Reading;
  choose: (choices: Choices) => void;
}): ReactElement {
  const columns = choices.columns ?? survey.columns;
  const dates = sheet?.dates;
  const point = (at: number, role: string) =>
    choose({
      columns: columns.map((old, index) => (index === at ? (role as ColumnRole) || null : old)),
    });
  return (
    <>
      {dates ? (
        <Card>
          <Choice
            label={t('import.dateOrder')}
            value={dates.order}
            onChange={(dateOrder) => choose({ dateOrder })}
            options={[
              ['dayFirst', t('import.dayFirst')],
              ['monthFirst', t('import.monthFirst')],
            ]}
            hint={
              dates.example.date
                ? t('import.dateExample', {
                    text: ownText(dates.example.text),
                    date: dayText(dates.example.date),
                  })
                : undefined
            }
          />
        </Card>
      ) : null}
      {sheet?.bareBreaks === 'hours' ? (
        <Text variant="small">{t('import.breaksAsHours')}</Text>
      ) : null}
      <List>
        <Group
          title={t('import.columns')}
          summary={t('import.columnsFound')}
          hasError={sheet === null}
        >
          {survey.headers.slice(0, MOST_COLUMNS).map((header, index) => {
            const role = columns[index] ?? '';
            const isBreak = role.startsWith('break');
            return (
              <Choice
                key={index}
                label={joined(
                  ownText(header),
                  t('import.column', { number: index + 1 }),
                  ownText(survey.examples[index] ?? ''),
                ).replace(/^\u2068\u2069 · /, '')}
                value={offered.some((one) => one === role) ? role : isBreak ? 'breakMinutes' : ''}
                onChange={(next) => point(index, next)}
                options={[
                  ['', t('import.skip')],
                  ...offered.map((one) => [one, t(`import.role.${one}`)] as const),
                ]}
              />
            );
          })}
        </Group>
      </List>
    </>
  );
}
