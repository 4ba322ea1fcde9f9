import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ActionMenu, Button, type MenuAction } from '../../components';
import type { MediaTarget } from '../../media/media-editor';
import { numberImages } from '../../media/number-images';
import { useAddFiles } from '../media/useAddFiles';
import type { OpenPicker } from '../media/usePickFiles';

interface AddTicketButtonProps {
  target: MediaTarget;
  ticketCount: number;
}

const MAX_IMAGES_PER_PICK = 10;

export function AddTicketButton({ target, ticketCount }: AddTicketButtonProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { addFiles, isAdding } = useAddFiles(target);

  function addImages(openPicker: OpenPicker): void {
    addFiles(async (pickers) => numberImages(await openPicker(pickers), 'Ticket', ticketCount + 1));
  }

  const actions: MenuAction[] = [
    {
      label: 'Choose a file',
      description: 'A PDF or a picture, up to 10 MB',
      icon: FileText,
      onPress: () => addFiles((pickers) => pickers.pickDocument('ticket')),
    },
    {
      label: 'Choose from library',
      description: 'A screenshot of a ticket or a QR code',
      icon: Images,
      onPress: () => addImages((pickers) => pickers.pickPhotos(MAX_IMAGES_PER_PICK, 'document')),
    },
    {
      label: 'Take a photo',
      description: 'A paper ticket',
      icon: Camera,
      onPress: () => addImages((pickers) => pickers.takePhoto()),
    },
  ];
  return (
    <>
      <Button
        label="Add"
        aria-label="Add ticket"
        icon={Plus}
        variant="tonal"
        isBusy={isAdding}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionMenu
        title="Add a ticket"
        actions={actions}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
