import { ROUTE_IDS } from '@letterloft/installer';
import * as v from 'valibot';
import { watched } from './watched';

const KEY = 'dev-settings';

const flag = v.fallback(v.boolean(), false);
const settingsSchema = v.object({
  route: v.fallback(v.picklist(ROUTE_IDS), 'system'),
  /** Empty for today. */
  date: v.fallback(v.pipe(v.string(), v.isoDate()), ''),
  /** None for the browser's own. */
  languages: v.fallback(v.array(v.string()), []),
  offline: flag,
  slowNetwork: flag,
  mobileData: flag,
  deny: flag,
  conflict: flag,
  refuse: flag,
  lowSpace: flag,
  /** The name of a family whose download arrives damaged. */
  wrongHashFamily: v.fallback(v.string(), ''),
});

export type DevSettings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: DevSettings = v.parse(settingsSchema, {});

const storedSchema = v.fallback(v.pipe(v.string(), v.parseJson(), settingsSchema), DEFAULT_SETTINGS);
const readStored = (): DevSettings => v.parse(storedSchema, localStorage.getItem(KEY));

export const devSettings = watched(readStored());

addEventListener('storage', ({ key }) => {
  if (key === KEY) devSettings.set(readStored());
});

export function changeDevSettings(change: Partial<DevSettings>): void {
  const settings = { ...devSettings.get(), ...change };
  localStorage.setItem(KEY, JSON.stringify(settings));
  devSettings.set(settings);
}
