import { buildEditPlaceOps, type Place, type PlaceInput } from '@daybyday/core';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { BottomSheet, IconButton, useConfirmedClose, useZodForm } from '../../components';
import { useCommitForm } from '../../hooks/edit-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { convertPlaceToValues, customPlaceSchema } from './custom-place-schema';
import { CustomPlaceForm } from './CustomPlaceForm';

export interface EditPlaceButtonProps {
  place: Place;
}

function EditPlaceSheet({
  place,
  onClose,
}: EditPlaceButtonProps & { onClose: () => void }): ReactElement {
  const [initialPlace] = useState(place);
  const commitForm = useCommitForm(place.tripId);
  const form = useZodForm(customPlaceSchema, convertPlaceToValues(initialPlace));
  const confirmClose = useConfirmedClose(form.formState.isDirty, onClose);

  async function savePlace(values: PlaceInput): Promise<void> {
    await commitForm({
      description: { code: 'edited', name: values.name },
      buildOps: (state) => buildEditPlaceOps(state, initialPlace, values),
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

/** An open sheet outlives a demotion, so that its typed text stays. */
export function EditPlaceButton({ place }: EditPlaceButtonProps): ReactElement {
  const canEdit = useCanEdit(place.tripId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {canEdit && (
        <IconButton
          icon={Pencil}
          label={`Edit ${place.name}`}
          variant="plain"
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <EditPlaceSheet place={place} onClose={() => setIsOpen(false)} />}
    </>
  );
}
