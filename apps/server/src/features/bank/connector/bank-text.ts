/** A bank's text as one printable line, fit to store and show. Null when nothing is left of it. */
export function printable(text: string, longest: number): string | null {
  const line = text.replace(/[\p{Cc}\p{Cs}\p{Bidi_Control}\s]+/gu, ' ').trim();
  const characters = [...line];
  return characters.length > longest ? `${characters.slice(0, longest).join('')}…` : line || null;
}
