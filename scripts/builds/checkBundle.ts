import { type Checks, onlyWhen } from './expectations';

export function checkBundle(modules: string[], hasFirebase: boolean): Checks {
  const holds = (pattern: RegExp): boolean => modules.some((path) => pattern.test(path));
  return {
    // Also shows that the paths below are spelled as the source map spells them.
    'the phone map and the price source are bundled':
      holds(/node_modules\/react-native-maps\//) && holds(/src\/api\/opinet\//),
    'no browser map code is bundled': !holds(/node_modules\/(leaflet|react-dom)\//),
    'no sample stations are bundled': !holds(/src\/api\/sample/),
    'Firebase is bundled only when its file is given': onlyWhen(hasFirebase, [
      holds(/node_modules\/@react-native-firebase\//),
    ]),
  };
}
