import type {WritableStore} from '../../src/types/store';
import type {ClockStandIn} from './clock';
import type {LifecycleStandIn} from './lifecycle';
import type {Switches} from './switches';

/** What all stand-ins share. */
export interface World {
  switches: WritableStore<Switches>;
  clock: ClockStandIn;
  lifecycle: LifecycleStandIn;
}
