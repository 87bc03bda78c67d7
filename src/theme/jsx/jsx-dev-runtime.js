import * as nativeWind from 'nativewind/jsx-dev-runtime';
import * as react from 'react/jsx-dev-runtime';

import { withClassNames } from './withClassNames';

export const { Fragment } = react;
export const jsxDEV = withClassNames(nativeWind.jsxDEV, react.jsxDEV);
