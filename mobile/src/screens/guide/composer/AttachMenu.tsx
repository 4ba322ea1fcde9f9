import Camera from 'lucide-react-native/icons/camera';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { UserFacingError } from '../../../api/errors';
import { ActionMenu, useRunAction, type MenuAction } from '../../../components';
import { usePlatform } from '../../../platform/PlatformContext';
import type { MessageComposer } from '../../../guide/message-composer';
import { usePickFiles, type OpenPicker } from '../../media/usePickFiles';

interface AttachMenuProps {
  composer: MessageComposer;
  /** How many more files the message can take. */
  maxFileCount: number;
  isOpen: boolean;
  onClose: () => void;
}

export function AttachMenu({
  composer,
  maxFileCount,
  ...menuProps
}: AttachMenuProps): ReactElement {
  const { clipboard } = usePlatform();
  const pickFiles = usePickFiles('add a picture of a booking');
  const runAction = useRunAction();

  async function pasteText(): Promise<void> {
    const text = await clipboard.readText();
    if (text.trim() === '') {
      throw new UserFacingError('Nothing to paste. Copy the text of your booking first.');
    }
    await composer.attachText(text);
  }

  function attachFiles(openPicker: OpenPicker): Promise<void> {
    return runAction(async () => {
      const files = await pickFiles(openPicker);
      await Promise.all(files.map((file) => composer.attachFile(file)));
    });
  }

  const actions: MenuAction[] = [
    {
      label: 'Paste text',
      description: 'A confirmation that you copied',
      icon: ClipboardPaste,
      onPress: () => runAction(pasteText),
    },
    {
      label: 'Photo or screenshot',
      description: 'From your library',
      icon: Image,
      onPress: () => attachFiles((pickers) => pickers.pickPhotos(maxFileCount, 'document')),
    },
    {
      label: 'Take a photo',
      description: 'A printed ticket or boarding pass',
      icon: Camera,
      onPress: () => attachFiles((pickers) => pickers.takePhoto()),
    },
    {
      label: 'Choose a file',
      description: 'PDF, email, pass, calendar or spreadsheet',
      icon: FileText,
      onPress: () => attachFiles((pickers) => pickers.pickDocument('booking')),
    },
  ];
  return <ActionMenu title="Add a booking" actions={actions} {...menuProps} />;
}
