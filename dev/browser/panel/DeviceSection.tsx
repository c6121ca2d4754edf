import type { RouteId } from '@letterloft/installer';
import { useState, type ReactElement } from 'react';
import { changeDevSettings, type DevSettings } from '../dev-settings';
import { ROUTE_LABELS } from './setting-labels';

function switchRoute(route: RouteId): void {
  changeDevSettings({ route });
  // The app is handed its routes once, at launch.
  location.reload();
}

function parseLanguages(text: string): string[] | undefined {
  try {
    const tags = Intl.getCanonicalLocales(text.replaceAll('_', '-').match(/[^\s,;]+/g) ?? []);
    // A name such as "Hebrew" is a well-formed tag too, though of no language.
    return tags.every((tag) => /^[a-z]{2,3}\b/.test(tag)) ? tags : undefined;
  } catch {
    return undefined;
  }
}

export function DeviceSection({ settings }: { settings: DevSettings }): ReactElement {
  const [mistyped, setMistyped] = useState(false);

  function typeLanguages(text: string): void {
    const languages = parseLanguages(text);
    setMistyped(!languages);
    if (languages) changeDevSettings({ languages });
  }

  return (
    <fieldset className="dev-fields">
      <legend>Device</legend>
      <label htmlFor="dev-route">Route</label>
      <select
        id="dev-route"
        value={settings.route}
        onChange={({ target }) => switchRoute(target.value as RouteId)}
      >
        {Object.entries(ROUTE_LABELS).map(([route, label]) => (
          <option key={route} value={route}>
            {label}
          </option>
        ))}
      </select>
      <label htmlFor="dev-date">Date</label>
      <input
        id="dev-date"
        type="date"
        max="9999-12-31"
        value={settings.date}
        onChange={({ target }) => changeDevSettings({ date: target.value })}
      />
      <label htmlFor="dev-languages">Languages</label>
      <input
        id="dev-languages"
        placeholder="Such as ja, en-US"
        autoCapitalize="none"
        spellCheck={false}
        aria-invalid={mistyped}
        defaultValue={settings.languages.join(', ')}
        onChange={({ target }) => typeLanguages(target.value)}
      />
      {mistyped && <p role="status">Type language tags, such as ja, en-US.</p>}
    </fieldset>
  );
}
