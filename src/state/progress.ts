import type { Steps } from '@/core/files/steps';

export type OnProgress = (share: number) => void;

/** Long enough that pauses cost little, short enough that a bar keeps moving. */
const WORK_BETWEEN_PAINTS_MS = 60;

export const letScreenPaint = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** Runs long work without freezing the screen. */
export async function inBackground<Result>(steps: Steps<Result>, onProgress: OnProgress): Promise<Result> {
  let pausedAt = Date.now();
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (Date.now() - pausedAt < WORK_BETWEEN_PAINTS_MS) continue;
    onProgress(step.value);
    await letScreenPaint();
    pausedAt = Date.now();
  }
}
