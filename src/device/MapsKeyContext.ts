import {createContext} from 'react';

/** True if the native build contains a Google Maps key. The value is the root component's `hasMapsKey` prop. */
export const MapsKeyContext = createContext(false);
