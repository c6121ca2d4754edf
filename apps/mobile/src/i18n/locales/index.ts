import type { InterfaceLanguage } from '@letterloft/catalog';
import type { Translation } from '../translation';
import { en } from './en';

export const TRANSLATIONS: Partial<Record<InterfaceLanguage, Translation>> = { en };
