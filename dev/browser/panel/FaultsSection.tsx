import { useEffect, useState, type ReactElement } from 'react';
import { changeDevSettings, type DevSettings } from '../dev-settings';
import { servedFamilies } from '../served-catalog';
import { SWITCHES } from './setting-labels';

export function FaultsSection({ settings }: { settings: DevSettings }): ReactElement {
  const [familyNames, setFamilyNames] = useState<string[]>([]);
  useEffect(() => {
    void servedFamilies().then((families) => setFamilyNames(families.map(({ name }) => name).sort()));
  }, []);

  return (
    <fieldset className="dev-fields">
      <legend>Network and faults</legend>
      <div className="dev-chips">
        {SWITCHES.map(({ key, label }) => (
          <label key={key}>
            <input
              type="checkbox"
              checked={settings[key]}
              onChange={({ target }) => changeDevSettings({ [key]: target.checked })}
            />
            {label}
          </label>
        ))}
      </div>
      <label htmlFor="dev-wrong-hash">Wrong-hash family</label>
      <select
        id="dev-wrong-hash"
        value={settings.wrongHashFamily}
        onChange={({ target }) => changeDevSettings({ wrongHashFamily: target.value })}
      >
        <option value="">None</option>
        {familyNames.map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </fieldset>
  );
}
