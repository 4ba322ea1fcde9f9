export function createExportFileName(extension: 'json' | 'zip'): string {
  return `day-by-day-trip-${new Date().toISOString().slice(0, 10)}.${extension}`;
}
