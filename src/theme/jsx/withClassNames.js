/**
 * NativeWind's JSX runtime wraps every core component, whether or not it has class names, and each
 * wrapper costs a render and several hooks. This sends it only the elements that have a
 * `className`. babel.config.js makes this folder the app's JSX runtime.
 */
export function withClassNames(fromNativeWind, fromReact) {
  return (type, props, ...rest) =>
    (props && 'className' in props ? fromNativeWind : fromReact)(type, props, ...rest);
}
