import { attachInputError } from './input-error.ts';
import { createTextSchema } from './primitives.ts';

const COUNTRY_DOMAIN = String.raw`(com|com?\.[a-z]{2}|[a-z]{2})`;
const MAP_SITES = [
  String.raw`google\.${COUNTRY_DOMAIN}/maps`,
  String.raw`maps\.google\.${COUNTRY_DOMAIN}`,
  String.raw`maps\.app\.goo\.gl`,
  String.raw`goo\.gl/maps`,
  String.raw`maps\.apple(\.com)?`,
  String.raw`(openstreetmap|osm)\.org`,
  String.raw`bing\.com/maps`,
  String.raw`(ul\.)?waze\.com`,
  String.raw`yandex\.${COUNTRY_DOMAIN}/maps`,
  String.raw`(j\.|place\.)?map\.(naver|kakao|baidu)\.com`,
  String.raw`(surl\.|uri\.)?amap\.com`,
];
const MAP_URL = new RegExp(String.raw`^https://(www\.)?(${MAP_SITES.join('|')})[/?]\S+$`, 'i');

/** Companions open the link, so it must be HTTPS on a known map host. */
export const mapUrlSchema = createTextSchema(2_000).refine(
  (url) => MAP_URL.test(url),
  attachInputError({ code: 'unknown_map_link' }),
);
