/** What a PDF says, with no word on how it is drawn. Every string is plain text, never markup. */
export interface DocumentModel {
  /** Without the extension. */
  fileName: string;
  language: string;
  direction: 'rtl' | 'ltr';
  /** One short line at the foot of every page, beside the page number. */
  footer: string;
  sheets: Sheet[];
}

/** Starts on a new A4 page, and runs on to further pages when it must. */
export interface Sheet {
  title: string;
  subtitle: string;
  blocks: Block[];
}

export type Block = Figures | Table | Paragraph | Heading;

/** A row of up to four large figures. */
export interface Figures {
  kind: 'figures';
  items: { label: string; value: string; emphasis?: boolean }[];
}

export interface Table {
  kind: 'table';
  columns: Column[];
  rows: Row[];
}

export interface Column {
  label: string;
  /** Relative to the other columns. */
  width: number;
  /** Figures line up at the column's far edge. */
  numeric?: boolean;
}

export interface Row {
  cells: string[];
  /** Small print under the row, across its whole width. */
  note?: string;
  total?: boolean;
}

export interface Paragraph {
  kind: 'paragraph';
  text: string;
  /** Small print. */
  muted?: boolean;
}

export interface Heading {
  kind: 'heading';
  text: string;
}
