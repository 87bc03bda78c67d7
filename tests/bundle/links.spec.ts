import { katecProjection } from '../support/inventedStations';
import { cheapestIn, chooseGuro, expect, GURO, test } from './fixtures';

/** For each button: the app's name, and a link that holds the destination's name and position. */
const linksOn = (platform) => ({
  'station-navigate': [
    'the maps app',
    platform === 'android'
      ? 'geo:LAT,LNG?q=LAT,LNG'
      : 'https://maps.apple.com/?daddr=LAT,LNG&dirflg=d',
  ],
  'navigate-tmap': [
    'TMAP',
    'tmap://route?goalname=NAME&goalx=LNG&goaly=LAT' +
      (platform === 'ios' ? '&rGoName=NAME&rGoX=LNG&rGoY=LAT' : ''),
  ],
  'navigate-naver': [
    'Naver Map',
    'nmap://route/car?dlat=LAT&dlng=LNG&dname=NAME&appname=app.gasstationpricemap',
  ],
  'navigate-kakao': ['KakaoMap', 'kakaomap://route?ep=LAT,LNG&by=car'],
});

/** Puts LAT, LNG and NAME where a link has this station's own. */
function withPlaceholders(link, station) {
  const { x: lng, y: lat } = katecProjection.forward({ x: station.x, y: station.y });
  const isNear = (text, degrees) => Math.abs(Number(text) - degrees) < 1e-5;
  return link
    .replace(/\d+\.\d+/g, (text) => (isNear(text, lat) ? 'LAT' : isNear(text, lng) ? 'LNG' : text))
    .replaceAll('%EA%B0%80%28%EC%83%81%29%EC%A3%BC%EC%9C%A0%EC%86%8C', 'NAME');
}

test.beforeEach(async ({ app, device }) => {
  cheapestIn(device, GURO)[0].name = '가(상)주유소';
  await chooseGuro(app);
  await app.tap('rank-row-1');
});

test('each navigation button opens its app at the station', async ({ app, device }) => {
  const [station] = cheapestIn(device, GURO);
  for (const [button, [, link]] of Object.entries(linksOn(device.platform))) {
    await app.tap(button);
    expect(device.links.splice(0).map((each) => withPlaceholders(each, station))).toEqual([link]);
  }
  expect(app.text()).not.toContain("Couldn't open");
});

test('an app that is not installed is named in a toast', async ({ app, device }) => {
  device.canOpenLinks = false;
  for (const [button, [name]] of Object.entries(linksOn(device.platform))) {
    await app.tap(button);
    expect(app.text()).toContain(`Couldn't open ${name}`);
  }
});
