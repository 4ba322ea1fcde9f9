const NUMBER = String.raw`([-+]?\d+(?:\.\d+)?)`;
/** Numbers that a word follows are the start of an address. */
const PAIR = String.raw`${NUMBER}\+*,\+*${NUMBER}(?![\d.]*\+*[a-z])`;

/** Each captures a latitude and a longitude. A link's pin comes before the centre of its view. */
const LINK_PATTERNS = [
  String.raw`^[^]*!3d${NUMBER}!4d${NUMBER}`,
  String.raw`[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?\+*${PAIR}`,
  String.raw`[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  String.raw`/(?:place|search)/${PAIR}`,
  String.raw`[?&](?:ll|center)=${PAIR}`,
  String.raw`/@${PAIR}`,
  String.raw`#map=[\d.]+/${NUMBER}/${NUMBER}`,
  // `geo:0,0?q=` is a search for an address.
  String.raw`geo:(?!0,0\?)${PAIR}`,
];

export function isLink(text: string): boolean {
  return /\b(https?:\/\/|geo:|maps:)|\w\.[a-z]{2,}\//i.test(text);
}

/** Returns the latitude and longitude in a Google Maps, Apple Maps, OpenStreetMap or geo: link. */
export function findLinkCoordinates(link: string): { lat: number; lng: number } | null {
  const decodedLink = link
    .replace(/%2C/gi, ',')
    .replace(/%3A/gi, ':')
    .replace(/%20|%2B/gi, '+')
    .replace(/, /g, ',');
  for (const pattern of LINK_PATTERNS) {
    const match = new RegExp(pattern, 'i').exec(decodedLink);
    if (match) {
      return { lat: Number(match[1]), lng: Number(match[2]) };
    }
  }
  return null;
}
