/** Why a family is left out, and what would get it in. Each is a sentence. */
export interface Problem {
  reason: string;
  remedy: string;
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
