export { formatTimezone, joinDetails } from '@daybyday/core';

/** "30m", "7h", "2h50"; for a narrow column. */
export function formatCompactDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes}m`;
  }
  return minutes === 0 ? `${hours}h` : `${hours}h${String(minutes).padStart(2, '0')}`;
}

/** "Alex, Sam and Kim". */
export function formatList(items: readonly string[], conjunction = 'and'): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

/** Splits `text` into lower-case words without accents, for comparing it with typed text. */
export function listSearchWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s,.'’/()_-]+/)
    .filter(Boolean);
}

/** For display only. Zero-width spaces let it wrap before "@" and before each dot but the last. */
export function formatEmail(email: string): string {
  return email.replace(/@|\.(?=.*\.)/g, '\u200b$&');
}

/** "840 kB" or "126 MB". */
export function formatFileSize(byteCount: number): string {
  return byteCount < 1e6 ? `${Math.ceil(byteCount / 1e3)} kB` : `${Math.round(byteCount / 1e6)} MB`;
}
