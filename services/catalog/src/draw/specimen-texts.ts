import type { FamilyDetails } from '@letterloft/catalog';
import { SAMPLES } from '../../curation/samples';
import { PANGRAMS } from '../../curation/samples/pangrams';
import type { Measurements } from '../described-family';
import { alphabetOf } from '../measure/alphabets';
import type { Face } from '../measure/face';
import { symbolsOf, typicalLetters } from '../measure/letter-height';
import { spread } from '../measure/sampling';

const GRID_CHARACTERS: Record<string, string> = {
  Latn: 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789&?!',
  Cyrl: 'АБВГҐДЕЁЄЖЗИІЇЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯабвгґдеёєжзиіїйклмнопрстуфхцчшщъыьэюя',
  Grek: 'ΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩαβγδεζηθικλμνξοπρσςτυφχψω',
  Arab: 'ابتثجحخدذرزسشصضطظعغفقكلمنهويءةىپچژگٹڈڑںے٠١٢٣٤٥٦٧٨٩',
  Jpan: 'あいうえおかきくけこさしすせそたちつてとなにぬねのんアイウエオカキクケコサシスセソタチツテトナニヌネノン日本語永愛花鳥風月春夏秋冬',
  Kore: '가나다라마바사아자차카타파하거너더러머버서어저처커터한글봄빛꽃별숲꿈달눈물강산',
  Hans: '永天地人日月山水风云花鸟龙春夏秋冬东南西北国家爱书画一二三四五六七八九十百千万',
  Hant: '永天地人日月山水風雲花鳥龍春夏秋冬東南西北國家愛書畫一二三四五六七八九十百千萬',
};

const MOST_IN_A_GRID = 78;
const MOST_SYMBOLS = 39;

export function gridCharacters(face: Face, script: string): string[] {
  const characters = [...(GRID_CHARACTERS[script] ?? alphabetOf(script))].filter((one) => face.writes(one));
  return characters.length > 0 ? characters.slice(0, MOST_IN_A_GRID) : spread(symbolsOf(face), MOST_SYMBOLS);
}

/** A few of the characters that a face does draw, to stand for words that it cannot write. */
export function standInText(face: Face, script: string): string {
  return spread(typicalLetters(face, script), 6).join(' ');
}

export function pangramsOf(
  faces: readonly Face[],
  { scripts, languages }: Measurements,
  standIn: string,
): FamilyDetails['pangrams'] {
  const pangrams: Record<string, string> = {};
  for (const key of [...scripts, ...languages]) {
    const text = [
      PANGRAMS[key],
      PANGRAMS[key]?.replace(/[,،]/g, '').replaceAll('’', "'"),
      SAMPLES[key]?.text,
    ].find((candidate) => candidate && faces.every((face) => face.writes(candidate)));
    if (text) pangrams[key] = text;
  }
  return { ...pangrams, default: pangrams[scripts[0] ?? ''] ?? standIn };
}
