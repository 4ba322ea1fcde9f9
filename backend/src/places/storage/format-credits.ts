import type { DataCredit } from '@daybyday/core';

/** The credits of the file formats that have only one publisher. */
export const FORMAT_CREDITS = {
  osm: {
    name: '© OpenStreetMap contributors',
    licence: 'Open Database License (ODbL)',
    url: 'https://www.openstreetmap.org/copyright',
  },
  overture: {
    name: 'Overture Maps Foundation',
    licence: 'CDLA Permissive 2.0, Apache 2.0 and CC0',
    url: 'https://docs.overturemaps.org/attribution/',
  },
  wikivoyage: {
    name: 'Wikivoyage',
    licence: 'CC BY-SA 4.0',
    url: 'https://en.wikivoyage.org/wiki/Wikivoyage:Copyleft',
  },
} satisfies Record<string, DataCredit>;
