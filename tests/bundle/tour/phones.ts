import type { DeviceSettings } from '../runner/device';

const SCREENS = [
  { screen: { width: 360, height: 780 }, insets: { top: 24, right: 0, bottom: 24, left: 0 } },
  { screen: { width: 320, height: 568 }, insets: { top: 20, right: 0, bottom: 0, left: 0 } },
];
const LANGUAGES = ['ko', 'en'] as const;
const TEXT_PERCENTS = [100, 130, 200];

/** The phones that the tour runs on, by names such as ko-360-100. */
export const PHONES = new Map<string, DeviceSettings>(
  LANGUAGES.flatMap((language) =>
    SCREENS.flatMap((size) =>
      TEXT_PERCENTS.map((percent) => [
        `${language}-${size.screen.width}-${percent}`,
        { ...size, language, textScale: percent / 100 },
      ]),
    ),
  ),
);
