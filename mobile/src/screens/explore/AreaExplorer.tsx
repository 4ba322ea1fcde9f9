import {
  convertGazetteerPlace,
  filterExplorePlaces,
  type ExploreArea,
  type ExploreFilter,
} from '@daybyday/core';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactElement } from 'react';
import { Banner, Button, IconButton, Row, Screen, SearchInput, Stack } from '../../components';
import { useMapUnavailableNotice } from '../../components/map/useMapUnavailableNotice';
import { usePlaceSheet } from '../place/usePlaceSheet';
import { AreaButton } from './AreaButton';
import { describeArea } from './describe-area';
import { ExploreList } from './ExploreList';
import { ExploreMap } from './ExploreMap';
import { FilterStrip } from './FilterStrip';
import { NoPlaces } from './NoPlaces';
import { SearchResults } from './SearchResults';

export interface AreaExplorerProps {
  tripId: string;
  areas: ExploreArea[];
  area: ExploreArea;
  onChangeArea: (areaId: string) => void;
}

export function AreaExplorer({
  tripId,
  areas,
  area,
  onChangeArea,
}: AreaExplorerProps): ReactElement {
  const [filter, setFilter] = useState<ExploreFilter>('sights');
  const [isMapChosen, setIsMapChosen] = useState(false);
  /** Null while the search is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const { openPlace, placeSheet } = usePlaceSheet({ tripId });
  const mapNotice = useMapUnavailableNotice();
  const places = useMemo(
    () => filterExplorePlaces(area.places ?? [], filter).map(convertGazetteerPlace),
    [area.places, filter],
  );

  function renderToolbar(): ReactElement {
    if (query !== null) {
      return (
        <Row gap="xs">
          <Stack isFlexible>
            <SearchInput label="Search places" autoFocus value={query} onChange={setQuery} />
          </Stack>
          <Button label="Cancel" variant="text" size="compact" onPress={() => setQuery(null)} />
        </Row>
      );
    }
    return (
      <>
        {isMapChosen && mapNotice && (
          <Banner {...mapNotice} message="Here are the places as a list." />
        )}
        <Row justify="space-between">
          <AreaButton areas={areas} area={area} onChange={onChangeArea} />
          <IconButton icon={Search} label="Search" onPress={() => setQuery('')} />
        </Row>
        <FilterStrip value={filter} onChange={setFilter} />
      </>
    );
  }

  function renderBody(): ReactElement {
    const listProps = { tripId, center: area, onOpen: openPlace };
    if (query !== null) {
      return <SearchResults {...listProps} query={query} />;
    }
    if (places.length === 0) {
      return (
        <NoPlaces
          tripId={tripId}
          area={area}
          dayTrips={areas.filter(({ baseName }) => baseName === area.name)}
          onChangeArea={onChangeArea}
          onSearch={() => setQuery('')}
        />
      );
    }
    const PlacesView = isMapChosen && !mapNotice ? ExploreMap : ExploreList;
    return <PlacesView {...listProps} places={places} />;
  }

  return (
    <Screen
      title="Explore"
      subtitle={describeArea(area)}
      action={
        query === null && (
          <IconButton
            icon={isMapChosen ? List : MapIcon}
            label={isMapChosen ? 'Show as a list' : 'Show the map'}
            onPress={() => setIsMapChosen(!isMapChosen)}
          />
        )
      }
      toolbar={renderToolbar()}
      body={query === null && places.length === 0 ? 'scroll' : 'fixed'}
    >
      {renderBody()}
      {placeSheet}
    </Screen>
  );
}
