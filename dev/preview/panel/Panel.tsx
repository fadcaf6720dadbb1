import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {useStore} from '../../../src/hooks/useStore';
import type {StandIns} from '../../standins';
import {NotificationsPanel} from '../browserAlarms';
import {ClockControls} from './ClockControls';
import {SwitchControls} from './SwitchControls';

/** Below this width the app fills the window; `index.html` has the same figure. */
const FRAMED_FROM = 900;

export function Panel({standIns}: {standIns: StandIns}): ReactElement | null {
  const latest = useStore(standIns.effects).at(-1);
  if (useWindowDimensions().width < FRAMED_FROM) {
    return null;
  }
  return (
    <>
      <h1>Preview controls</h1>
      <ClockControls standIns={standIns} />
      <SwitchControls standIns={standIns} />
      {latest && (
        <section>
          <h2>Last request to the phone</h2>
          <p dir="auto">
            <b>{latest.kind}</b> {latest.text}
          </p>
        </section>
      )}
      <NotificationsPanel standIns={standIns} />
    </>
  );
}
