import { queue, type InTurn } from '../store/queue';

/** Runs the jobs of one name in turn. A phone has one process, so the name matters only to browser tabs. */
export const lock: (name: string) => InTurn = queue;
