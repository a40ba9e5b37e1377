/** In Hermes, toLocaleString constructs a formatter on each call, which is slow. */
const NUMBER_FORMATTER = new Intl.NumberFormat();

export function formatNumber(value: number): string {
  return NUMBER_FORMATTER.format(value);
}

/** "1 view", "1,204 views". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Counts code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** The first characters of the first two words. */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
