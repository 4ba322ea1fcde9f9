import type { IncomingShare } from '../../platform/file-services';

const MAP_FILE_NAME = /\.(kml|kmz|gpx|geojson)(\.xml|\.zip)?$/i;
const MAP_MIME = /google-earth|gpx|geo\+json/;

/** A sender can omit a file's name or its type, so either identifies a map. */
export function isMapShare(share: IncomingShare): boolean {
  return (
    share.kind === 'file' && (MAP_FILE_NAME.test(share.file.name) || MAP_MIME.test(share.file.mime))
  );
}
