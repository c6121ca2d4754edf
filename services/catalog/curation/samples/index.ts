import type { Line } from '@letterloft/catalog';
import { mapValues } from 'es-toolkit';
import { toLine } from '../../src/line';
import { alphabetOf, ALPHABETIC_SCRIPTS } from '../../src/measure/alphabets';

/** By language where its letters set it apart within its script, else by script. Each fits a narrow card. */
const WRITTEN = {
  Cyrl: 'Аа Бб Вв Гг Дд Жж',
  ru: 'Съешь ещё булочек',
  uk: 'Їжачок є на ґанку',
  bg: 'Жълтата дюля цъфна',
  sr: 'Ђак чита добру књигу',
  Grek: 'Ψυχή και θάλασσα',
  Armn: 'Գեղեցիկ տառեր',
  Geor: 'ლამაზი ასოები',
  Hebr: 'דג סקרן שט בים',
  Arab: 'الخط هندسة الروح',
  ar: 'الخط هندسة الروح',
  fa: 'پرواز گنجشک کوچک',
  ur: 'اردو ہے میٹھی زبان',
  Ethi: 'ሰላም ለዓለም',
  Deva: 'अक्षरों की सुंदर दुनिया',
  Beng: 'সুন্দর বাংলা অক্ষর',
  Guru: 'ਸੋਹਣੇ ਅੱਖਰਾਂ ਦੀ ਦੁਨੀਆ',
  Gujr: 'સુંદર અક્ષરોની દુનિયા',
  Orya: 'ସୁନ୍ଦର ଓଡ଼ିଆ ଅକ୍ଷର',
  Taml: 'அழகிய தமிழ்',
  Telu: 'అందమైన అక్షరాలు',
  Knda: 'ಸುಂದರ ಅಕ್ಷರಗಳು',
  Mlym: 'മധുരം മലയാളം',
  Sinh: 'ලස්සන අකුරු',
  Tibt: 'བཀྲ་ཤིས་བདེ་ལེགས།',
  Thai: 'ตัวอักษรไทยที่งดงาม',
  Laoo: 'ຕົວອັກສອນລາວ',
  Khmr: 'អក្សរខ្មែរស្រស់ស្អាត',
  Mymr: 'မြန်မာအက္ခရာ',
  ja: '美しい文字のカタチ',
  // Kana alone, for the families that have no kanji.
  Jpan: 'ひらがなとカタカナ',
  Kore: '아름다운 우리 한글',
  Hans: '汉字之美风华永存',
  Hant: '漢字之美風華永存',
};

const firstLetters = Object.fromEntries(
  ALPHABETIC_SCRIPTS.filter((script) => script !== 'Latn' && !(script in WRITTEN)).map((script) => [
    script,
    alphabetOf(script).slice(0, 7).join(' '),
  ]),
);

/** The line that shows off a writing system, by language tag or script code. Equal texts share one image. */
export const SAMPLES: Record<string, Line> = mapValues({ ...WRITTEN, ...firstLetters }, toLine);
