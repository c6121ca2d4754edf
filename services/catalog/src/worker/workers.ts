import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { Piscina } from 'piscina';
import { sha256 } from '../hash';
import { isPublished, writeAtomically } from '../publish/site-files';
import type { JobOf, Outcome, ResultOf, TaskName } from './tasks';

/** Each thread takes about 250 MB, and a build should stay under 2 GB. */
const MAX_THREADS = 4;

/** Runs jobs on worker threads, and remembers each result for as long as its job and the code stay the same. */
export class Workers {
  /** Every file that this build's jobs have published, now or when they were first run. */
  readonly urls = new Set<string>();
  private readonly usedKeys = new Set<string>();
  private readonly cache: string;
  private pool: Piscina | undefined;

  constructor(
    private readonly out: string,
    private readonly fingerprint: string,
    private readonly signal?: AbortSignal,
  ) {
    this.cache = join(out, '.cache');
  }

  private keyOf(task: TaskName, job: unknown): string {
    // A font is known by its hash, so moving a source redoes nothing.
    return sha256(
      JSON.stringify([this.fingerprint, task, job], (key, value) => (key === 'path' ? 0 : value)),
    );
  }

  private use<T extends TaskName>(key: string, outcome: Outcome<T>): Outcome<T> {
    this.usedKeys.add(key);
    for (const url of Object.keys(outcome.files)) this.urls.add(url);
    return outcome;
  }

  /** An earlier build's outcome of the job, if the files that it wrote are all still there. */
  recall<T extends TaskName>(task: T, job: JobOf<T>): Outcome<T> | undefined {
    const key = this.keyOf(task, job);
    try {
      const outcome: Outcome<T> = deserialize(readFileSync(join(this.cache, key)));
      const intact = Object.entries(outcome.files).every(([url, size]) => isPublished(this.out, url, size));
      return intact ? this.use(key, outcome) : undefined;
    } catch {
      return undefined;
    }
  }

  async run<T extends TaskName>(
    task: T,
    job: JobOf<T>,
    worthKeeping: (result: ResultOf<T>) => boolean = () => true,
  ): Promise<ResultOf<T>> {
    this.signal?.throwIfAborted();
    const earlier = this.recall(task, job);
    if (earlier) return earlier.result;

    this.pool ??= new Piscina({
      filename: new URL('entry.js', import.meta.url).href,
      execArgv: [],
      minThreads: 0,
      maxThreads: Math.min(MAX_THREADS, availableParallelism()),
      idleTimeout: Infinity,
      atomics: 'disabled',
    });
    const outcome: Outcome<T> = await this.pool.run({ task, job, out: this.out });
    const key = this.keyOf(task, job);
    if (worthKeeping(outcome.result)) writeAtomically(join(this.cache, key), serialize(outcome));
    return this.use(key, outcome).result;
  }

  forgetUnused(): void {
    for (const key of readdirSync(this.cache)) {
      if (/^[0-9a-f]{64}/.test(key) && !this.usedKeys.has(key))
        rmSync(join(this.cache, key), { force: true });
    }
  }

  /** Ends the threads. A later job starts new ones. */
  async stop(): Promise<void> {
    await this.pool?.destroy();
    this.pool = undefined;
  }
}
