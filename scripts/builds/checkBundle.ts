import { type Checks, onlyWhen } from './expectations';

export function checkBundle(modules: string[], hasFirebase: boolean): Checks {
  const includes = (pattern: RegExp): boolean => modules.some((path) => pattern.test(path));
  return {
    // Also shows that the paths below are spelled as the source map spells them.
    'the phone map and the price source are bundled':
      includes(/node_modules\/react-native-maps\//) && includes(/src\/api\/opinet\//),
    'no browser map code is bundled': !includes(/node_modules\/(leaflet|react-dom)\//),
    'no sample stations are bundled': !includes(/src\/api\/sample/),
    'Firebase is bundled only when its file is given': onlyWhen(hasFirebase, [
      includes(/node_modules\/@react-native-firebase\//),
    ]),
  };
}
