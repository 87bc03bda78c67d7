// Control characters separate words; format characters and lone surrogates draw nothing, or reverse
// the text around them, or make encodeURIComponent throw.
const SPACING = /[\s\p{Cc}]+/gu;
const INVISIBLE = /[\p{Cf}\p{Cs}]/gu;

/** Outside text as one trimmed line of at most `longest` characters. */
export function cleanText(text: string, longest: number): string {
  const line = text.replace(INVISIBLE, '').replace(SPACING, ' ').trim().normalize('NFC');
  const characters = [...line];
  return characters.length <= longest ? line : `${characters.slice(0, longest - 1).join('')}…`;
}
