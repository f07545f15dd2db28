interface Stamped {
  updatedAt: number;
}

/** An edit always outranks the version it replaces, even when the clock was set back. */
export function nextStamp(nowMs: number, previous?: Stamped): number {
  return Math.max(nowMs, (previous?.updatedAt ?? 0) + 1);
}

/** The merge rule of the cloud and the backup file: newer wins, and a tie goes to the backup. */
export function backupWins(backup: Stamped, local: Stamped): boolean {
  return backup.updatedAt >= local.updatedAt;
}
