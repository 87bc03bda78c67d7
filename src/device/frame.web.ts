/** In a browser, the safe-area frame is measured once and misses a resize. */
export { useWindowDimensions as useFrame } from 'react-native';
