import type { InvalidInput } from '../schemas/index.ts';

export type DurationResult = { status: 'ok'; minutes: number } | InvalidInput;

const MAX_TEXT_LENGTH = 40;
const FRACTION_DIGITS: Record<string, string> = { '¼': '.25', '½': '.5', '¾': '.75' };

/** Both capture hours, then minutes. */
const CLOCK_PATTERN = /^(\d*):([0-5]\d) ?(?:h|hrs?|hours?)?$/;
const UNIT_PATTERN =
  /^(?:(\d*\.?\d+) ?(?:h|hrs?|hours?)\.?,? ?(?:and )?)?(?:(\d+) ?(?:m|mins?|minutes?|['’′])?\.?)?$/;

/** "1.30 h" can mean 78 or 90 minutes. Quarters and halves are read as decimals. */
const AMBIGUOUS_FRACTION = /\.(?!00|25|50)[0-5]\d$/;

function normalizeText(text: string): string {
  return text
    .replace(/ ?([¼½¾])/, (_, fraction: string) => FRACTION_DIGITS[fraction])
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(\d),(\d)/, '$1.$2')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Reads "90", "1h30", "1:30" or "1.5 h". A number without a unit is minutes, and no text is 0. */
export function parseDuration(text: string): DurationResult {
  const normalizedText = normalizeText(text);
  const match =
    normalizedText.length <= MAX_TEXT_LENGTH &&
    (CLOCK_PATTERN.exec(normalizedText) ?? UNIT_PATTERN.exec(normalizedText));
  if (!match) {
    return { status: 'invalid', error: { code: 'unreadable_duration' } };
  }
  const [, hoursText = '', minutesText = ''] = match;
  if (AMBIGUOUS_FRACTION.test(hoursText)) {
    const suggestedText = hoursText.replace('.', 'h');
    return { status: 'invalid', error: { code: 'ambiguous_duration', suggestedText } };
  }
  return { status: 'ok', minutes: Math.round(Number(hoursText) * 60) + Number(minutesText) };
}
