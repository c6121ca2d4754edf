import type { ShelfDefinition } from '../../src/shelves/definition';
import type { ShelfId } from '../texts/en';
import { backToSchool } from './back-to-school';
import { calligraphy } from './calligraphy';
import { christmas } from './christmas';
import { coding } from './coding';
import { diwali } from './diwali';
import { easter } from './easter';
import { halloween } from './halloween';
import { handwriting } from './handwriting';
import { hanukkah } from './hanukkah';
import { lunarNewYear } from './lunar-new-year';
import { posters } from './posters';
import { ramadan } from './ramadan';
import { valentines } from './valentines';
import { wedding } from './wedding';

/** In the order of Browse. A shelf's id is its file's name. */
export const SHELVES: Record<ShelfId, ShelfDefinition> = {
  handwriting,
  calligraphy,
  wedding,
  coding,
  posters,
  halloween,
  christmas,
  valentines,
  'lunar-new-year': lunarNewYear,
  ramadan,
  easter,
  'back-to-school': backToSchool,
  diwali,
  hanukkah,
};
