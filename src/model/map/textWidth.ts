import { MAX_CONTROL_TEXT_SCALE, TYPE_SCALE, type TypeSize } from '@/theme/metrics';
import { memoize } from '@/utils/memoize';

import { clamp } from './geometry';

type Advances = readonly (readonly [characters: RegExp, ems: number])[];

/** The widest advance of each class in Pretendard Regular, and in SemiBold with tabular figures. */
const ADVANCES: Record<'regular' | 'bold', Advances> = {
  regular: [
    [/[가-힣]/, 0.865],
    [/[ ().,/·Iijlfrt]/, 0.35],
    [/[MWmw…]/, 0.916],
    [/[A-Z]/, 0.73],
    [/[\da-z&#-]/, 0.625],
  ],
  bold: [
    [/\d/, 0.643],
    [/[ ,.·Iijl]/, 0.28],
    [/[가-힣]/, 0.865],
    [/[₩Mmw]/, 0.914],
    [/[A-VX-Z]/, 0.746],
    [/[frt]/, 0.38],
    [/[bdghnopqu]/, 0.61],
    [/[a-z-]/, 0.57],
  ],
};
/** ㈜, the widest character in station names. */
const OTHER_ADVANCE = 1.14;

const emsOf = (advances: Advances): ((text: string) => number) =>
  memoize((text: string) => {
    let ems = 0;
    for (const character of text) {
      ems += advances.find(([characters]) => characters.test(character))?.[1] ?? OTHER_ADVANCE;
    }
    return ems;
  });

const EMS = { regular: emsOf(ADVANCES.regular), bold: emsOf(ADVANCES.bold) };

/** An upper estimate in dp, for what must be sized before its text is drawn. */
export function textWidth(text: string, fontSize: number, weight: keyof typeof EMS): number {
  return EMS[weight](text) * fontSize;
}

/** How far one line of bold text in a control may grow with the device's text size, and still fit. */
export function scaleToFit(text: string, size: TypeSize, room: number): number {
  return clamp(room / textWidth(text, TYPE_SCALE[size][0], 'bold'), 1, MAX_CONTROL_TEXT_SCALE);
}
