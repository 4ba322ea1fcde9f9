import { randomUUID } from 'node:crypto';
import { importGazetteer } from '../../src/places/import/import-gazetteer.ts';
import type { OsmElement, OsmTags } from '../../src/places/import/osm/osm-elements.ts';
import { buildOsmPbf } from './build-osm-pbf.ts';
import { runImporter } from './run-importer.ts';

/** Builds and imports NDJSON lines and OpenStreetMap elements at the current value of `point`. */
export function bindPointImports(point: { lat: number; lng: number }) {
  function buildLine(fields: object = {}) {
    return JSON.stringify({ id: randomUUID(), name: 'Ice Museum', ...point, ...fields });
  }

  function importLines(...lines: string[]) {
    return runImporter(importGazetteer, 'places.ndjson', lines.join('\n'));
  }

  function buildNode(id: number, offset: number, tags?: OsmTags): OsmElement {
    return { type: 'node', id, lat: point.lat + offset, lon: point.lng + offset, tags };
  }

  function importElements(...elements: OsmElement[]) {
    return runImporter(importGazetteer, 'extract.osm.pbf', buildOsmPbf(elements));
  }

  return { buildLine, importLines, buildNode, importElements };
}
