const WORD_CHARACTER = /[\p{L}\p{N}_]/u;

/** Whether `text` contains `@name` as a whole word, in any letter case. */
export function hasMention(text: string, name: string): boolean {
  const segments = text.toLowerCase().split(`@${name.toLowerCase()}`);
  return segments.slice(1).some((following, index) => {
    const neighbours = `${segments[index]?.slice(-1)}${following.slice(0, 1)}`;
    return !WORD_CHARACTER.test(neighbours);
  });
}
