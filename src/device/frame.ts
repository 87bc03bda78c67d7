/** The app's whole size, under the system's bars too. */
export { useSafeAreaFrame as useFrame } from 'react-native-safe-area-context';
