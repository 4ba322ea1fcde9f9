import { zipSync } from 'fflate';

/** In the centre of Lisbon. */
export const POINT = { lat: 38.7151, lng: -9.1402 };
export const MAP_URL = 'https://www.google.com/maps/place/Tasca+Azul/data=!4m2!3m1!1s0x1:0x2';

export function buildPlacemark({
  name = 'Tasca Azul',
  description = '',
  lat = POINT.lat,
  lng = POINT.lng,
} = {}) {
  return `<Placemark>
    <name><![CDATA[${name}]]></name>
    <description><![CDATA[${description}]]></description>
    <styleUrl>#icon-1</styleUrl>
    <Point><coordinates>
      ${lng},${lat},0
    </coordinates></Point>
  </Placemark>`;
}

export function buildKml(...elements: string[]) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Map</name>${elements.join('')}</Document></kml>`;
}

export function buildFeature(properties: object, { lat, lng } = POINT) {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lng, lat] }, properties };
}

export function buildGeoJson(...features: object[]) {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

export function buildArchive(contentByName: Record<string, string | Buffer>) {
  const entries = Object.entries(contentByName).map(
    ([name, content]) => [name, Buffer.from(content)] as const,
  );
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}
