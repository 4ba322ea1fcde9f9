import type { PlaceImportResponse } from '@daybyday/core';
import FileUp from 'lucide-react-native/icons/file-up';
import { useEffect, useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import {
  Banner,
  Button,
  Card,
  ListRow,
  LoadingState,
  Screen,
  TextField,
  useDiscardPrompt,
  useRunAction,
} from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import type { RouteProps } from '../../routes/routes';
import { describeNotices } from './describe-notices';
import { PlaceReview } from './PlaceReview';
import { useReadPlaceList } from './useReadPlaceList';

const TITLE = 'Import places';
const EXAMPLE_LIST = 'Porto:\n- Livraria Lello - book ahead\n- Bolhão Market';

function hasEntries({ places, unresolvedNames }: PlaceImportResponse): boolean {
  return places.length + unresolvedNames.length > 0;
}

/** Takes a file or a pasted list, and then shows its review. A share is read at once. */
export function PlaceImportScreen({ route, navigation }: RouteProps<'PlaceImport'>): ReactElement {
  const { tripId, share } = route.params;
  const { pickers } = usePlatform();
  const runAction = useRunAction();
  const [text, setText] = useState('');
  const [hasReviewEdits, setHasReviewEdits] = useState(false);
  const { mutate: readList, data: response, error, isPending, reset } = useReadPlaceList(tripId);
  const hasText = text.trim() !== '';
  const allowLeaving = useDiscardPrompt(hasText || hasReviewEdits);

  useEffect(() => {
    if (share) {
      readList(share);
    }
  }, [share, readList]);

  async function chooseFile(): Promise<void> {
    const [file] = (await pickers.pickDocument('places')).files;
    if (file) {
      readList({ kind: 'file', file });
    }
  }

  function closeReview(): void {
    setHasReviewEdits(false);
    reset();
  }

  function showSavedPlaces(): void {
    allowLeaving();
    if (share) {
      navigation.replace('SavedPlaces', { tripId });
    } else {
      navigation.goBack();
    }
  }

  if (isPending) {
    return (
      <Screen title={TITLE}>
        <LoadingState message="Reading your list" />
      </Screen>
    );
  }
  if (response && hasEntries(response)) {
    return (
      <PlaceReview
        tripId={tripId}
        response={response}
        hasEdits={hasReviewEdits}
        onEdit={() => setHasReviewEdits(true)}
        onClose={closeReview}
        onSaved={showSavedPlaces}
      />
    );
  }
  return (
    <Screen
      title={TITLE}
      subtitle="You choose which to save"
      footer={
        <Button
          label="Find these places"
          size="large"
          isDisabled={!hasText}
          onPress={() => readList({ kind: 'text', text })}
        />
      }
    >
      {error && (
        <Banner tone="error" title="Couldn't read that list" message={getErrorMessage(error)} />
      )}
      {response && (
        <Banner
          tone="warning"
          title="No places in that list"
          message={describeNotices(response.notices) || 'Choose another file, or paste some names.'}
        />
      )}
      <Card padding="rows">
        <ListRow
          icon={FileUp}
          title="Choose a file"
          subtitle="Google Maps places and lists from takeout.google.com, or a KML, KMZ, GPX or CSV file"
          hasChevron
          onPress={() => runAction(chooseFile)}
        />
      </Card>
      <TextField
        label="Or paste a list"
        hint="One place or map link on each line. A note goes after a dash."
        placeholder={EXAMPLE_LIST}
        multiline
        autoCorrect={false}
        value={text}
        onChange={setText}
      />
    </Screen>
  );
}
