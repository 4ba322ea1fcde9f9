/**
 * The zones that were added or renamed since 2016, whose data Android 7 has, each with an older zone
 * that keeps the same time today.
 */
export const EQUIVALENT_TIMEZONES: ReadonlyMap<string, string> = new Map([
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Argentina/Buenos_Aires'],
  ['America/Nuuk', 'America/Godthab'],
  ['America/Punta_Arenas', 'America/Argentina/Buenos_Aires'],
  ['Asia/Atyrau', 'Asia/Aqtau'],
  ['Asia/Barnaul', 'Asia/Krasnoyarsk'],
  ['Asia/Famagusta', 'Asia/Nicosia'],
  ['Asia/Qostanay', 'Asia/Aqtobe'],
  ['Asia/Tomsk', 'Asia/Krasnoyarsk'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Astrakhan', 'Europe/Samara'],
  ['Europe/Kirov', 'Europe/Moscow'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Europe/Saratov', 'Europe/Samara'],
  ['Europe/Ulyanovsk', 'Europe/Samara'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);
