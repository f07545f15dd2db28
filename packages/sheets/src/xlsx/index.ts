// Reading and writing share one entry point. With two, the web build would move the library into
// its common chunk, which loads with the first screen.
export { workbookTables } from '../read/workbookTables';
export { payWorkbook, type RatedShiftRow } from './payWorkbook';
