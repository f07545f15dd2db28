import { fileLimits } from '@shiftpay/sheets/limits';
import type {
  ColumnSurvey,
  FileProblem,
  ReadOptions,
  Table,
  Timesheet,
} from '@shiftpay/sheets/read';
import { useRef, useState } from 'react';

import { loadReader, restoreFromBytes } from '../../files/backupFile';
import { t } from '../../messages';
import { nextTask } from '../../platform/clock';
import { pickFile } from '../../platform/pickFile';
import type { Store } from '../../store/store';
import { clearFailure, showFailure } from '../../ui/toast';

export type Reader = Awaited<ReturnType<typeof loadReader>>;
export type Choices = Pick<ReadOptions, 'columns' | 'dateOrder'>;

export interface Reading {
  reader: Reader;
  tables: Table[];
  survey: ColumnSurvey;
  choices: Choices;
  /** Null until the worker has pointed at the start and the end. */
  sheet: Timesheet | null;
}

/** Drawing costs more than reading a few hundred rows, so progress is drawn only this often. */
const PROGRESS_MS = 80;

/** Reads a file or a pasted table. Nothing is saved here. */
export function useTimesheet(store: Store) {
  const [reading, setReading] = useState<Reading | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const latest = useRef(0);
  const refuse = (problem: FileProblem | 'unopened'): void =>
    showFailure(t(`fileProblems.${problem}`));

  async function read(source: Omit<Reading, 'sheet'>): Promise<void> {
    const turn = ++latest.current;
    const { reader, tables, choices } = source;
    let drawn = Date.now();
    const onProgress = async (done: number): Promise<void> => {
      if (Date.now() - drawn < PROGRESS_MS || turn !== latest.current) return;
      setProgress(done);
      await nextTask();
      drawn = Date.now();
    };
    const sheet =
      choices.columns && !reader.givesTimes(choices.columns)
        ? null
        : await reader.readTimesheet(tables, { ...choices, onProgress });
    await store.whole();
    if (turn !== latest.current) return;
    setProgress(null);
    if (sheet?.ok === false && sheet.problem === 'tooManyRows') refuse(sheet.problem);
    else setReading({ ...source, sheet: sheet?.ok ? sheet.value : null });
  }

  async function open(
    tablesOf: (reader: Reader) => Promise<ReturnType<Reader['textTables']> | null>,
  ): Promise<void> {
    clearFailure();
    try {
      setProgress(0);
      const reader = await loadReader();
      await nextTask();
      const tables = await tablesOf(reader);
      if (tables?.ok)
        await read({
          reader,
          tables: tables.value,
          survey: reader.surveyColumns(tables.value),
          choices: {},
        });
      else if (tables) refuse(tables.problem);
    } catch {
      refuse('unopened');
    }
    setProgress(null);
  }

  async function openFile(): Promise<void> {
    const file = await pickFile().catch(() => refuse('unopened'));
    if (!file) return undefined;
    if (file.size > fileLimits.timesheetBytes) return refuse('tooLarge');
    return open(async (reader) => {
      const bytes = await file.bytes();
      return reader.looksLikeBackup(bytes)
        ? restoreFromBytes(store, bytes).then(() => null)
        : reader.fileTables(bytes);
    });
  }

  return {
    reading,
    progress,
    openFile,
    openText: (text: string) => open(async (reader) => reader.textTables(text)),
    choose: (choices: Choices): void =>
      void (reading && read({ ...reading, choices: { ...reading.choices, ...choices } })),
    close: () => setReading(null),
  };
}
