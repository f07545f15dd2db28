export type * from './model';
export { shareDocument } from './shareDocument';
