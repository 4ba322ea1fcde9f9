import type { GazetteerPlace } from '@daybyday/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { searchPlaces, type PlaceSearch } from '../api/places';
import { useAppServices } from '../context/AppServicesContext';

export interface PlaceSearchResult {
  /** While searching, these are the previous query's places. */
  places: GazetteerPlace[];
  /** `idle` while the query is too short. */
  status: 'idle' | 'searching' | 'done' | 'failed';
}

const DEBOUNCE_MS = 200;
const MIN_QUERY_LENGTH = 2;

/** Searches the gazetteer as the user types. */
export function usePlaceSearch(search: PlaceSearch): PlaceSearchResult {
  const { apiClient } = useAppServices();
  const query = search.query.trim();
  const [debouncedQuery, setDebouncedQuery] = useState(query);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const debouncedSearch = { ...search, query: debouncedQuery };
  const {
    data: places = [],
    isFetching,
    isError,
  } = useQuery({
    queryKey: ['places', debouncedSearch],
    queryFn: ({ signal }) => searchPlaces(apiClient, debouncedSearch, signal),
    enabled: debouncedQuery.length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
  });

  if (query.length < MIN_QUERY_LENGTH) {
    return { places: [], status: 'idle' };
  }
  if (isFetching || query !== debouncedQuery) {
    return { places, status: 'searching' };
  }
  return { places, status: isError ? 'failed' : 'done' };
}
