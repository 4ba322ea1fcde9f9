import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { EmptyState, LoadingState, useScreenContentStyle } from '../../components';
import { usePlaceOptions } from '../place-picker/usePlaceOptions';
import { ExploreList, type ExplorePlacesProps } from './ExploreList';

export interface SearchResultsProps extends Omit<ExplorePlacesProps, 'places'> {
  query: string;
}

const EMPTY_TEXTS = {
  idle: { title: 'Find a place', message: 'Type a name, or a kind of place such as “sushi”.' },
  done: { title: 'Nothing found', message: 'Check the spelling, or try another word.' },
  failed: {
    title: 'Nothing found',
    message: "Without a connection, only this trip's destinations are searched.",
  },
};

export function SearchResults({ tripId, center, query, onOpen }: SearchResultsProps): ReactElement {
  const { sections, status } = usePlaceOptions({ tripId }, center, query);
  const contentStyle = useScreenContentStyle();
  if (sections.length === 0) {
    return (
      <ScrollView contentContainerStyle={contentStyle}>
        {status === 'searching' ? (
          <LoadingState message="Searching" />
        ) : (
          <EmptyState icon={Search} {...EMPTY_TEXTS[status]} />
        )}
      </ScrollView>
    );
  }
  return (
    <ExploreList
      tripId={tripId}
      center={center}
      places={sections.flatMap(({ places }) => places)}
      onOpen={(place) => {
        Keyboard.dismiss();
        onOpen(place);
      }}
    />
  );
}
