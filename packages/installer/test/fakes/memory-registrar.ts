import type { FontStyle } from '@letterloft/catalog';
import type { FontRegistrar, Release } from '../../src';
import { inSteps, instantly, type Step } from './step';

export interface RegisteredFont {
  familyId: string;
  version: string;
}

export interface RegistrarFaults {
  /** Used up by the next registrations. All but `denied` and `builtIn` strike at the last style. */
  register: ('denied' | 'builtIn' | 'conflict' | 'refused' | 'corrupt' | 'storage' | 'throws' | 'silent')[];
  /** Used up by the next removals. `partly` takes one font first; `silent` takes none, yet answers ok. */
  unregister: ('refused' | 'partly' | 'silent')[];
  listUnreadable: boolean;
}

export interface MemoryRegistrar extends FontRegistrar {
  fonts: Map<string, RegisteredFont>;
  faults: RegistrarFaults;
}

export interface MemoryRegistrarOptions {
  /** Registers all or nothing, and replaces the family's earlier version. */
  inPlace?: boolean;
  /** iOS reports the Macintosh name. */
  macNames?: boolean;
  /** Throws when a style's file is not there to be registered. */
  checkFile?: (path: string, style: FontStyle) => void;
  faults?: RegistrarFaults;
  step?: Step;
}

export const noFaults = (): RegistrarFaults => ({ register: [], unregister: [], listUnreadable: false });

export function createMemoryRegistrar(options: MemoryRegistrarOptions = {}): MemoryRegistrar {
  const { inPlace, macNames, checkFile, faults = noFaults(), step = instantly } = options;
  const fonts = new Map<string, RegisteredFont>();
  const nameOf = (style: FontStyle) => (macNames && style.macPostscriptName) || style.postscriptName;

  function replaceFamily({ familyId, version, styles }: Release) {
    for (const [name, font] of fonts) if (font.familyId === familyId) fonts.delete(name);
    for (const style of styles) fonts.set(nameOf(style), { familyId, version });
  }

  return {
    fonts,
    faults,

    async registerFonts(paths, release) {
      await step();
      const fault = faults.register.shift();
      if (fault === 'denied' || fault === 'builtIn') return { kind: fault };
      for (const [index, style] of release.styles.entries()) {
        checkFile?.(paths[index] ?? '', style);
        const postscriptName = nameOf(style);
        if (!inPlace && fonts.has(postscriptName)) return { kind: 'conflict', postscriptName };
        if (fault && style === release.styles.at(-1)) {
          if (fault === 'throws') throw new Error('The font service has stopped');
          return fault === 'conflict'
            ? { kind: fault, postscriptName }
            : { kind: fault === 'silent' ? 'ok' : fault };
        }
        if (!inPlace) fonts.set(postscriptName, { familyId: release.familyId, version: release.version });
        await step();
      }
      if (inPlace) await inSteps(step, () => replaceFamily(release));
      return { kind: 'ok' };
    },

    async unregister(names) {
      await step();
      const fault = faults.unregister.shift();
      for (const name of names.slice(
        0,
        { refused: 0, silent: 0, partly: 1, none: Infinity }[fault ?? 'none'],
      )) {
        fonts.delete(name);
        await step();
      }
      return { kind: fault && fault !== 'silent' ? 'refused' : 'ok' };
    },

    listRegistered: () =>
      inSteps(step, () => {
        if (faults.listUnreadable) throw new Error('The list cannot be read');
        return [...fonts.keys()];
      }),
  };
}
