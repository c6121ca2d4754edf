import { SiteFiles, type FileSizes } from '../publish/site-files';
import { buildFamily } from './build-family';
import { drawPhrases, drawShelfTitle } from './draw-shelf-texts';

const TASKS = { buildFamily, drawPhrases, drawShelfTitle };

export type TaskName = keyof typeof TASKS;
export type JobOf<T extends TaskName> = Parameters<(typeof TASKS)[T]>[0];
export type ResultOf<T extends TaskName> = Awaited<ReturnType<(typeof TASKS)[T]>>;

export interface Outcome<T extends TaskName> {
  result: ResultOf<T>;
  files: FileSizes;
}

/** What a worker thread runs. */
export async function runTask<T extends TaskName>(order: {
  task: T;
  job: JobOf<T>;
  out: string;
}): Promise<Outcome<T>> {
  const tasks: { [N in TaskName]: (job: JobOf<N>, files: SiteFiles) => Promise<ResultOf<N>> } = TASKS;
  const files = new SiteFiles(order.out);
  return { result: await tasks[order.task](order.job, files), files: files.sizes };
}
