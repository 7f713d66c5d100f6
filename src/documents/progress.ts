/** Told the share done, from 0 to 1. The writer waits for it, so that a screen can paint meanwhile. */
export type Progress = (share: number) => Promise<void> | void;
