export const SAMPLE_ID_PREFIX = 'sample-';

/** The sample month's records stay out of every backup. */
export function isSample(record: { id: string; workplaceId?: string }): boolean {
  return (record.workplaceId ?? record.id).startsWith(SAMPLE_ID_PREFIX);
}
