import { createContext, use } from 'react';

import { PALETTE, type Colours } from './palette';

/** Set by ThemedRoot. A context spares each text and icon a subscription to the colour scheme. */
export const ColoursContext = createContext<Colours>(PALETTE.light);

/** The theme's colours, for styles and for components that take no class names. */
export function useColours(): Colours {
  return use(ColoursContext);
}
