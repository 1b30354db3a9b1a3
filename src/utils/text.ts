export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** "1 activity", "1,200 activities". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "Mia", "Mia and Leo", "Mia, Leo and Ada". */
export function formatList(names: string[]): string {
  return names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

/** Joins the non-empty parts with a middle dot: "Free · 1.1 mi". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Keeps a short value such as "10:30 AM" on one line. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** Keeps each time in `text`, such as "10:30 AM", on one line. */
export function preventBreaksInTimes(text: string): string {
  return text.replace(/\d:\d\d [AP]M/g, preventLineBreaks);
}
