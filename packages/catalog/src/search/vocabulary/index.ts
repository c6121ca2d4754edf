import type { InterfaceLanguage } from '../../interface-languages';
import { ar } from './ar';
import { de } from './de';
import { el } from './el';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { he } from './he';
import { hi } from './hi';
import { id } from './id';
import { it } from './it';
import { ja } from './ja';
import { ko } from './ko';
import { nl } from './nl';
import { pl } from './pl';
import { ptBR } from './pt-br';
import { ru } from './ru';
import { th } from './th';
import { tr } from './tr';
import { uk } from './uk';
import { vi } from './vi';
import type { Vocabulary } from './vocabulary';
import { zhHans } from './zh-hans';
import { zhHant } from './zh-hant';

/** Model-made. All are searched at once, so a language need not repeat a Latin word that another has. */
// prettier-ignore
export const VOCABULARIES: Record<InterfaceLanguage, Vocabulary> = {
  en, ar, de, el, es, fr, he, hi, id, it, ja, ko, nl, pl,
  'pt-BR': ptBR, ru, th, tr, uk, vi, 'zh-Hans': zhHans, 'zh-Hant': zhHant,
};
