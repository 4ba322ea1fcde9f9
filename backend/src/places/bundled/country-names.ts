const ENGLISH_NAMES = new Intl.DisplayNames('en', { type: 'region' });

/** ICU's names for these are formal, such as "Hong Kong SAR China". */
const SHORT_NAMES: Partial<Record<string, string>> = {
  HK: 'Hong Kong',
  MM: 'Myanmar',
  MO: 'Macau',
};

const INFORMAL_NAMES: Partial<Record<string, string[]>> = {
  AE: ['UAE'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain'],
  NL: ['Holland'],
  TR: ['Turkey'],
  US: ['US', 'USA', 'United States of America'],
};

const namesByCountryCode = new Map<string, string[]>();

/** Returns a country's English name, then its name in its own language and its informal names. */
export function listCountryNames(countryCode: string): string[] {
  let names = namesByCountryCode.get(countryCode);
  if (!names) {
    const { language } = new Intl.Locale('und', { region: countryCode }).maximize();
    const localNames = new Intl.DisplayNames([language, 'en'], { type: 'region' });
    names = [
      SHORT_NAMES[countryCode] ?? ENGLISH_NAMES.of(countryCode) ?? countryCode,
      localNames.of(countryCode) ?? countryCode,
      ...(INFORMAL_NAMES[countryCode] ?? []),
    ];
    namesByCountryCode.set(countryCode, names);
  }
  return names;
}
