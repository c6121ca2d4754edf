import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { devSettings } from '../dev-settings';
import type { RouteSetup } from '../routes/route-setup';
import { AnalyticsSection } from './AnalyticsSection';
import { DeviceSection } from './DeviceSection';
import { FaultsSection } from './FaultsSection';
import { OutsideSection } from './OutsideSection';
import { describeSettings } from './setting-labels';
import './dev-panel.css';

export function DevPanel({ outsideActions }: Pick<RouteSetup, 'outsideActions'>): ReactElement {
  const [open, setOpen] = useState(false);
  const settings = useSyncExternalStore(devSettings.subscribe, devSettings.get);
  return (
    <aside className="dev-panel" aria-label="Dev panel" lang="en" dir="ltr">
      <button className="dev-opener" aria-expanded={open} onClick={() => setOpen(!open)}>
        Dev panel <span>{describeSettings(settings)}</span>
      </button>
      {open && (
        <div className="dev-sections">
          <DeviceSection settings={settings} />
          <OutsideSection outsideActions={outsideActions} route={settings.route} />
          <FaultsSection settings={settings} />
          <AnalyticsSection />
        </div>
      )}
    </aside>
  );
}
