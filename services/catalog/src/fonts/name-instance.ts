import { NAME, replaceNames } from './name-table';
import type { Instance } from './plan-instances';
import { editTable, type Tables } from './sfnt';
import { styleNameOf } from './style-name';

/** Windows and Word cut a family's name here. */
const MAX_MENU_NAME = 31;

const SELECTION = { italic: 1, bold: 1 << 5, regular: 1 << 6, oblique: 1 << 9 };
const MAC_STYLE = { bold: 1, italic: 2 };

type Style = Pick<Instance, 'weight' | 'italic'>;

export function postscriptNameOf(family: string, { weight, italic }: Style): string {
  const compact = (name: string): string => name.normalize('NFKD').replace(/[^A-Za-z0-9]/g, '');
  return `${compact(family)}-${compact(styleNameOf(weight.name, italic))}`;
}

/** Trims the longest words first, so that short ones such as `SC` still tell siblings apart. */
function abbreviate(name: string, length: number): string {
  const words = name.split(' ');
  while (words.join(' ').length > length) {
    const longest = words.reduce((a, b) => (b.length >= a.length ? b : a));
    words[words.lastIndexOf(longest)] = longest.slice(0, -1);
    if (longest.length <= 1) break;
  }
  return words.join(' ').slice(0, length);
}

/** Word lists Regular and Bold under the family's name, and every other weight as a family of its own. */
function menuNameOf(family: string, { weight }: Style): string {
  if (weight.name === 'Regular' || weight.name === 'Bold') return abbreviate(family, MAX_MENU_NAME);
  const full = `${family} ${weight.name}`;
  if (full.length <= MAX_MENU_NAME) return full;
  return `${abbreviate(family, MAX_MENU_NAME - ' ExtLt'.length)} ${weight.short}`;
}

/** Names an instance and links it to its siblings, so that Bold and Italic buttons find the real faces. */
export function nameInstance(tables: Tables, family: string, style: Style): void {
  const { weight, italic } = style;
  const bold = weight.name === 'Bold';
  const styleName = styleNameOf(weight.name, italic);
  const postscriptName = postscriptNameOf(family, style);
  const menuName = menuNameOf(family, style);
  const head = editTable(tables, 'head');
  const os2 = editTable(tables, 'OS/2');

  const typographicNames: Record<number, string> =
    menuName === family ? {} : { [NAME.family]: family, [NAME.style]: styleName };
  replaceNames(tables, {
    [NAME.legacyFamily]: menuName,
    [NAME.legacyStyle]: styleNameOf(bold ? 'Bold' : 'Regular', italic),
    [NAME.uniqueId]: `${(head.readInt32BE(4) / 0x10000).toFixed(3)};${postscriptName}`,
    [NAME.fullName]: `${family} ${styleName}`,
    [NAME.postscriptName]: postscriptName,
    ...typographicNames,
  });

  const otherSelection =
    os2.readUInt16BE(62) & ~(SELECTION.italic | SELECTION.bold | SELECTION.regular | SELECTION.oblique);
  const selection = (bold ? SELECTION.bold : 0) | (italic ? SELECTION.italic : 0);
  os2.writeUInt16BE(weight.weight, 4);
  os2.writeUInt16BE(otherSelection | (selection || SELECTION.regular), 62);

  const otherMacStyle = head.readUInt16BE(44) & ~(MAC_STYLE.bold | MAC_STYLE.italic);
  head.writeUInt16BE(otherMacStyle | (bold ? MAC_STYLE.bold : 0) | (italic ? MAC_STYLE.italic : 0), 44);
}
