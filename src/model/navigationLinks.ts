import type { Station } from './station';

export const KOREAN_NAVIGATORS = ['tmap', 'naver', 'kakao'] as const;

export type KoreanNavigator = (typeof KOREAN_NAVIGATORS)[number];

type Destination = Pick<Station, 'name' | 'lat' | 'lng'>;

/** encodeURIComponent leaves these five, and map apps read parentheses as a label. */
function encodeFully(text: string): string {
  return encodeURIComponent(text).replace(
    /[!'()*]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

// Links name the destination only: the driver's position is never added.

export function systemMapsLink({ lat, lng }: Destination, platform: string): string {
  return platform === 'android'
    ? `geo:${lat},${lng}?q=${lat},${lng}`
    : `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`;
}

/** Google Maps has no driving routes in Korea, so drivers use one of these. */
export function navigatorLink(
  app: KoreanNavigator,
  to: Destination,
  { appId, platform }: { appId: string; platform: string },
): string {
  const { lat, lng } = to;
  const name = encodeFully(to.name);
  // Other apps disagree on the names that TMAP reads on iOS, so both sets are sent.
  const tmapIos = platform === 'ios' ? `&rGoName=${name}&rGoX=${lng}&rGoY=${lat}` : '';
  return {
    tmap: `tmap://route?goalname=${name}&goalx=${lng}&goaly=${lat}${tmapIos}`,
    naver: `nmap://route/car?dlat=${lat}&dlng=${lng}&dname=${name}&appname=${encodeFully(appId)}`,
    kakao: `kakaomap://route?ep=${lat},${lng}&by=car`,
  }[app];
}

/** A number with its area, mobile or internet code, or a business's 1588-1234. */
const PHONE_NUMBER = /^(?:(?:0|\+820?)[1-8]\d{7,10}|1[568]\d{6})$/;

/** What a station types to fill the field: 031-000-0000 or 02-111-1111. */
const PLACEHOLDER = /(\d)\1{6}$/;

/** Null unless the text is one Korean number that can be dialled. */
export function phoneLink(phone: string): string | null {
  const digits = phone.replace(/[\s().-]/g, '');
  return PHONE_NUMBER.test(digits) && !PLACEHOLDER.test(digits) ? `tel:${digits}` : null;
}
