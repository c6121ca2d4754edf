import { Presets, SingleBar } from 'cli-progress';

/** The last call has `done` equal to `total`, also when the work ends early. */
export type ProgressListener = (done: number, total: number) => void;

/** Draws a bar on a terminal, and a line every few seconds elsewhere. */
export function progressBar(): ProgressListener {
  const bar = new SingleBar(
    {
      format: 'Building the catalog {bar} {percentage}%',
      stream: process.stdout,
      clearOnComplete: true,
      noTTYOutput: true,
      notTTYSchedule: 5000,
      linewrap: true,
    },
    Presets.shades_classic,
  );
  return (done, total) => {
    if (done === 0 && total > 0) bar.start(total, 0);
    bar.update(done);
    if (done === total) bar.stop();
  };
}
