import {
  applyWording,
  type PlaceListNotice,
  type PlaceListNoticeParameters,
  type Wording,
} from '@daybyday/core';
import { formatCount } from '../../format';

const NOTICE_WORDING: Wording<PlaceListNoticeParameters> = {
  assumed_charset:
    "This file doesn't name its character encoding. If letters look wrong, save it as UTF-8.",
  skipped_shapes: ({ count }) =>
    `${formatCount(count, 'track, line or area was', 'tracks, lines or areas were')} left out.`,
  skipped_files: ({ fileNames, count }) => {
    const otherCount = count - fileNames.length;
    return `Couldn't read ${fileNames.join(', ')}${otherCount > 0 ? ` and ${otherCount} more` : ''}.`;
  },
  linked_map:
    'This file links to an online map. To get those places, export the map again without the network link.',
};

/** Omits a code from a newer server. */
export function describeNotices(notices: readonly PlaceListNotice[]): string {
  return notices
    .filter(({ code }) => code in NOTICE_WORDING)
    .map((notice) => applyWording(NOTICE_WORDING, notice))
    .join(' ');
}
