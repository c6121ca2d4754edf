import type { RouteId } from '@letterloft/installer';
import { useEffect, useState, type ReactElement } from 'react';
import { eraseAppData } from '../app-data';
import { returnToApp } from '../dev-device';
import type { OutsideAction, RouteSetup } from '../routes/route-setup';

/** The stand-ins, like the systems that they play, announce no changes. */
const POLL_MS = 400;

interface Props extends Pick<RouteSetup, 'outsideActions'> {
  route: RouteId;
}

export function OutsideSection({ outsideActions, route }: Props): ReactElement {
  const [actions, setActions] = useState<OutsideAction[]>([]);
  useEffect(() => {
    const refresh = (): void => void outsideActions().then(setActions);
    refresh();
    const timer = setInterval(refresh, POLL_MS);
    return () => clearInterval(timer);
  }, [outsideActions]);

  return (
    <fieldset>
      <legend>Outside the app</legend>
      <div className="dev-chips">
        <button onClick={() => eraseAppData(route).then(() => location.reload())}>Erase app data</button>
        {actions.map(({ label, run }) => (
          <button key={label} onClick={() => run().then(returnToApp)}>
            {label}
          </button>
        ))}
      </div>
    </fieldset>
  );
}
