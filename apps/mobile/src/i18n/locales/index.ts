import type { InterfaceLanguage } from '@letterloft/catalog';
import type { Translation } from '../translation';
import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { he } from './he';
import { ja } from './ja';
import { uk } from './uk';

export const TRANSLATIONS: Partial<Record<InterfaceLanguage, Translation>> = { ar, de, en, he, ja, uk };
