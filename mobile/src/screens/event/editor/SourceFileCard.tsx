import type { Attachment } from '@daybyday/core';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { Card, ListRow, SwitchRow } from '../../../components';
import { createItem } from '../../../media/media-items';
import { useMediaActions } from '../../media/useMediaActions';

interface SourceFileCardProps {
  file: Attachment;
  shouldKeepTicket: boolean;
  onChange: (shouldKeepTicket: boolean) => void;
}

/** The booking that the user checks the form against. */
export function SourceFileCard({
  file,
  shouldKeepTicket,
  onChange,
}: SourceFileCardProps): ReactElement {
  const { openItem, isOpening } = useMediaActions();
  return (
    <Card padding="rows">
      <ListRow
        aria-busy={isOpening}
        title={file.fileName || 'Your booking'}
        subtitle="Open it to check the details"
        icon={Paperclip}
        isDisabled={isOpening}
        onPress={() => openItem(createItem(file, undefined))}
      />
      <SwitchRow
        title="Keep as ticket"
        subtitle="Companions can open it"
        value={shouldKeepTicket}
        onChange={onChange}
      />
    </Card>
  );
}
