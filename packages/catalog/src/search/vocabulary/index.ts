import { en } from './en';
import type { Vocabulary } from './vocabulary';

export const VOCABULARIES: Record<string, Vocabulary> = { en };
