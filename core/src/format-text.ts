/** "1 day", "3 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Cuts `text` to `maxLength` UTF-16 code units, an ellipsis included, and splits no surrogate pair. */
export function shortenText(text: string, maxLength: number): string {
  return text.length > maxLength
    ? `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`
    : text;
}

/** "45 min", "1 h 30 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "New York time" for `America/New_York`. */
export function formatTimezone(timezone: string): string {
  const cityName = timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return `${cityName} time`;
}

/** Joins the parts that are present: "3–5 Jun · 2 travellers". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
