import { mapUrlSchema } from '../schemas/index.ts';
import { isLink } from './parse-map-link.ts';

export interface SharedPlace {
  name: string;
  /** Null unless the text has a link to a known map host. */
  mapUrl: string | null;
}

/** Google Maps puts the name in the path, and Apple Maps in a parameter. */
const LINK_NAME = /(?:\/place\/|[?&](?:name|q)=)(?![-+\d.]+(?:,|%2C|%C2%B0))([^/?&#@]+)/i;

function readLinkName(link: string): string {
  try {
    return decodeURIComponent(LINK_NAME.exec(link)?.[1].replace(/\+/g, ' ') ?? '');
  } catch {
    // A link that was cut short can end within an escape sequence.
    return '';
  }
}

/** Reads what a maps app shares: a link, often after the place's name. */
export function parseSharedPlace(text: string): SharedPlace {
  const link = text.split(/\s+/).find(isLink) ?? '';
  const url = link.replace(/^[<("“]*(https?:\/\/)?/i, 'https://').replace(/[>)"”.,]+$/, '');
  const [firstLine] = text.replace(link, '').trim().split('\n');
  return {
    name: firstLine.trim() || readLinkName(url),
    mapUrl: mapUrlSchema.safeParse(url).data ?? null,
  };
}
