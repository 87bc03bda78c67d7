import * as nativeWind from 'nativewind/jsx-runtime';
import * as react from 'react/jsx-runtime';

import { withClassNames } from './withClassNames';

export const { Fragment } = react;
export const jsx = withClassNames(nativeWind.jsx, react.jsx);
export const jsxs = withClassNames(nativeWind.jsxs, react.jsxs);
