// Control characters become spaces. Format characters are removed because they can reverse the text
// around them, and lone surrogates because they make encodeURIComponent throw.
const SPACING = /[\s\p{Cc}]+/gu;
const INVISIBLE = /[\p{Cf}\p{Cs}]/gu;

/** Untrusted text as one trimmed line of at most `maxLength` characters. */
export function cleanText(text: string, maxLength: number): string {
  const line = text.replace(INVISIBLE, '').replace(SPACING, ' ').trim().normalize('NFC');
  const characters = [...line];
  return characters.length <= maxLength ? line : `${characters.slice(0, maxLength - 1).join('')}…`;
}
