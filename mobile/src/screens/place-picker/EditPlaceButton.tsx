import { buildEditPlaceOps, type Place, type PlaceInput } from '@daybyday/core';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { BottomSheet, IconButton, useConfirmedClose, useZodForm } from '../../components';
import { useCommitChangeSet } from '../../hooks/edit-hooks';
import { convertPlaceToValues, customPlaceSchema } from './custom-place-schema';
import { CustomPlaceForm } from './CustomPlaceForm';

export interface EditPlaceButtonProps {
  place: Place;
}

function EditPlaceSheet({
  place,
  onClose,
}: EditPlaceButtonProps & { onClose: () => void }): ReactElement {
  const commitChangeSet = useCommitChangeSet(place.tripId);
  const form = useZodForm(customPlaceSchema, convertPlaceToValues(place));
  const confirmClose = useConfirmedClose(form.formState.isDirty, onClose);

  async function savePlace(values: PlaceInput): Promise<void> {
    await commitChangeSet({
      description: { code: 'edited', name: values.name },
      buildOps: (state) => buildEditPlaceOps(state, place, values),
    });
    onClose();
  }

  return (
    <BottomSheet isOpen height="full" title="Edit place" onClose={confirmClose}>
      <CustomPlaceForm
        tripId={place.tripId}
        form={form}
        center={place}
        submitLabel="Save place"
        onSubmit={savePlace}
      />
    </BottomSheet>
  );
}

export function EditPlaceButton({ place }: EditPlaceButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Pencil}
        label={`Edit ${place.name}`}
        variant="plain"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <EditPlaceSheet place={place} onClose={() => setIsOpen(false)} />}
    </>
  );
}
