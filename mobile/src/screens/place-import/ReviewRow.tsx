import {
  findNearestLocation,
  shortenText,
  type Coordinates,
  type ReviewItem,
} from '@daybyday/core';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Card, Checkbox, Icon, IconButton, ListRow } from '../../components';
import { joinDetails, useFormatters } from '../../format';
import { describeDistantPlace } from '../../format/describe-place';

export interface ReviewRowProps {
  item: ReviewItem;
  /** From `listTripCenters`. */
  centers: readonly Coordinates[];
  isSelected: boolean;
  onSelect: (isSelected: boolean) => void;
  onSearch: () => void;
}

const MAX_NOTE_PREVIEW_LENGTH = 120;

function describeStatus({ group, place }: ReviewItem): string | undefined {
  if (group === 'saved') {
    return place ? 'Tick to add this note' : undefined;
  }
  if (!place) {
    return 'Search to choose its town';
  }
  return place.isApproximate ? 'Approximate location' : undefined;
}

export function ReviewRow({
  item,
  centers,
  isSelected,
  onSelect,
  onSearch,
}: ReviewRowProps): ReactElement {
  const formatters = useFormatters();
  const { group, details, place } = item;
  const { name, address } = place ?? details;
  const note = shortenText(details.note.replace(/\s+/g, ' '), MAX_NOTE_PREVIEW_LENGTH);
  const distance =
    place && describeDistantPlace(place, findNearestLocation(place, centers) ?? null, formatters);
  const rowProps = {
    title: name,
    subtitle: [address, note && `“${note}”`].filter(Boolean).join('\n'),
    meta: joinDetails(describeStatus(item), distance),
    action: group === 'unresolved' && (
      <IconButton icon={Search} label={`Search for ${details.name}`} onPress={onSearch} />
    ),
  };
  return (
    <Card padding="rows">
      {place ? (
        <Checkbox {...rowProps} value={isSelected} onChange={onSelect} />
      ) : (
        <ListRow
          {...rowProps}
          leading={
            <Icon
              icon={group === 'saved' ? BookmarkCheck : MapPinOff}
              color="textSecondary"
              size={24}
            />
          }
        />
      )}
    </Card>
  );
}
