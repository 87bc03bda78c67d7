import { createContext } from 'react';

/** The device's text size, set by ThemedRoot. A context spares each text a subscription to it. */
export const TextScaleContext = createContext(1);
