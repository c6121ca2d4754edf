import { countScripts, type Family } from '@letterloft/catalog';
import { useMemo, useState } from 'react';

export interface ScriptFilter<Group = unknown> {
  script: string | undefined;
  choose: (script: string | undefined) => void;
  choices: ReturnType<typeof countScripts>;
  groups: Group[];
  count: number;
}

export function useScriptFilter<Group extends { families: Family[] }>(
  unfiltered: Group[],
): ScriptFilter<Group> {
  const [chosen, choose] = useState<string>();
  const choices = useMemo(() => countScripts(unfiltered.flatMap((group) => group.families)), [unfiltered]);
  // A choice that the present list lacks is set aside, so the filter never empties it.
  const script = choices.some(([code]) => code === chosen) ? chosen : undefined;
  const groups = useMemo(
    () =>
      script
        ? unfiltered.map((group) => ({
            ...group,
            families: group.families.filter((family) => family.scripts.includes(script)),
          }))
        : unfiltered,
    [unfiltered, script],
  );
  return {
    script,
    choose,
    choices,
    groups,
    count: groups.reduce((sum, group) => sum + group.families.length, 0),
  };
}
