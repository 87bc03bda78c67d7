import { createInteropElement } from 'nativewind';
import * as react from 'react';

import { withClassNames } from './withClassNames';

/** Babel calls this for an element whose `key` follows a spread. */
export const createElement = withClassNames(createInteropElement, react.createElement);
