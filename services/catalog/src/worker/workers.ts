import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { isUint8Array } from 'node:util/types';
import { Piscina } from 'piscina';
import { codeFingerprint } from '../code-fingerprint';
import { sha256 } from '../hash';
import { arePublished, CACHE_FOLDER, writeAtomically, type FileSizes } from '../publish/site-files';
import type { JobOf, Outcome, ResultOf, TaskName } from './tasks';

/** Each thread takes about 250 MB, and a build should stay under 2 GB. */
const MAX_THREADS = 4;

const bytesToText = (_: string, value: unknown): unknown =>
  isUint8Array(value) ? { base64: Buffer.from(value).toString('base64') } : value;
const textToBytes = (_: string, value: { base64?: string } | null): unknown =>
  value?.base64 === undefined ? value : Buffer.from(value.base64, 'base64');

/** Runs jobs on worker threads, and remembers each result for as long as its job and the code stay the same. */
export class Workers {
  /** Every file that this build's jobs have published, now or when they were first run. */
  readonly files: FileSizes = {};
  private readonly usedKeys = new Set<string>();
  private readonly cache: string;
  private pool: Piscina | undefined;

  /** Only the workers' own code is fingerprinted, so that editing a shelf does not redo every font. */
  static async create(out: string, signal?: AbortSignal): Promise<Workers> {
    return new Workers(out, await codeFingerprint(new URL('tasks.ts', import.meta.url)), signal);
  }

  private constructor(
    private readonly out: string,
    private readonly fingerprint: string,
    private readonly signal?: AbortSignal,
  ) {
    this.cache = join(out, CACHE_FOLDER);
  }

  private keyOf(task: TaskName, job: unknown): string {
    // A font is known by its hash, so moving a source redoes nothing.
    return sha256(
      JSON.stringify([this.fingerprint, task, job], (key, value) => (key === 'path' ? 0 : value)),
    );
  }

  private use<T extends TaskName>(key: string, outcome: Outcome<T>): Outcome<T> {
    this.usedKeys.add(key);
    Object.assign(this.files, outcome.files);
    return outcome;
  }

  /** An earlier build's outcome of the job, if the files that it wrote are all still there. */
  recall<T extends TaskName>(task: T, job: JobOf<T>): Outcome<T> | undefined {
    const key = this.keyOf(task, job);
    try {
      const outcome: Outcome<T> = JSON.parse(readFileSync(join(this.cache, key), 'utf8'), textToBytes);
      return arePublished(this.out, outcome.files) ? this.use(key, outcome) : undefined;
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
    if (worthKeeping(outcome.result))
      writeAtomically(join(this.cache, key), JSON.stringify(outcome, bytesToText));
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
