import { dateAt, type Finding, type SlipCheck } from '@shiftpay/engine';

import type { Block, DocumentModel, Table } from '../../documents';
import { direction, language, t } from '../../messages';
import { joined, money, monthText, ownText, shortDayText, timeRange } from '../../messages/format';
import { earnedLines, lineLabel, ratesText, workingText } from '../../pay/lineText';
import { comparedCells, findingTitle, worthAsking } from './checkTexts';

const figure = (label: string) => ({ label, width: 1.3, numeric: true });

function shiftsTable({ shifts }: Finding): Table {
  return {
    kind: 'table',
    columns: [
      { label: t('screens.ShiftEdit'), width: 3 },
      figure(t('check.ours')),
      figure(t('check.asPaid')),
      figure(t('check.difference')),
    ],
    rows: shifts.map(({ before, after }) => ({
      cells: [
        `${shortDayText(dateAt(before.rated.start))} ${timeRange(before.rated)}`,
        money(before.gross),
        money(after?.gross ?? 0),
        money(before.gross - (after?.gross ?? 0)),
      ],
      note: `${t('check.ours')}: ${ratesText(before.rated)}${after ? `  |  ${t('check.asPaid')}: ${ratesText(after.rated)}` : ''}`,
    })),
  };
}

function findingBlocks(finding: Finding): Block[] {
  return [
    {
      kind: 'heading',
      text: joined(findingTitle(finding), finding.amount > 0 && money(finding.amount)),
    },
    { kind: 'paragraph', text: t(`findings.${finding.id}.why`) },
    ...(finding.shifts.length > 0 ? [shiftsTable(finding)] : []),
  ];
}

/** The shifts and arithmetic behind each finding. */
export function checkDocument(check: SlipCheck): DocumentModel {
  const { payslip, lines, shortfall, equallyLikely } = check;
  const subtitle = joined(ownText(payslip.workplaceName), monthText(payslip.month));
  const blocks: Block[] = [
    {
      kind: 'figures',
      items: [
        { label: t('check.oursGross'), value: money(payslip.gross) },
        {
          label: t('check.gross'),
          value: money(lines.find(({ line }) => line === 'gross')?.theirs ?? 0),
        },
        ...(shortfall > 0
          ? [{ label: t('check.shortfall'), value: money(shortfall), emphasis: true }]
          : []),
      ],
    },
    {
      kind: 'table',
      columns: [
        { label: t('check.lines'), width: 3 },
        figure(t('check.ours')),
        figure(t('check.theirs')),
      ],
      rows: lines.map((line) => ({ cells: comparedCells(line) })),
    },
    ...worthAsking(check).flatMap(findingBlocks),
    ...(equallyLikely.length > 0
      ? [{ kind: 'paragraph' as const, text: t('check.othersFit') }]
      : []),
    { kind: 'heading', text: t('check.oursGross') },
    {
      kind: 'table',
      columns: [
        { label: t('payslip.earned'), width: 3 },
        { label: t('pdf.working'), width: 3 },
        figure(t('item.amount')),
      ],
      rows: [
        ...earnedLines(payslip).map((line) => ({
          cells: [lineLabel(line), workingText(line), money(line.amount)],
        })),
        { cells: [t('payslip.gross'), '', money(payslip.gross)], total: true },
      ],
    },
    {
      kind: 'paragraph',
      muted: true,
      text: `${shortfall > 0 ? t('verdicts.underpaid.why', { lowest: money(check.lowestLawful) }) : ''} ${t('disclaimer')}`.trim(),
    },
  ];
  return {
    fileName: `${t('screens.Check')} ${payslip.month}`,
    language: language(),
    direction: direction(),
    footer: t('pdf.footer', { year: payslip.ratesYear }),
    sheets: [{ title: t('screens.Check'), subtitle, blocks }],
  };
}
