import Camera from 'lucide-react-native/icons/camera';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { UserFacingError } from '../../api/errors';
import { ActionMenu, useRunAction, type MenuAction } from '../../components';
import { usePlatform } from '../../context/PlatformContext';
import type { MessageComposer } from '../../guide/message-composer';
import { PermissionDeniedError, type LocalFile } from '../../platform/file-services';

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
  const { clipboard, device, dialogs, pickers } = usePlatform();
  const runAction = useRunAction();

  async function pasteText(): Promise<void> {
    const text = await clipboard.readText();
    if (text.trim() === '') {
      throw new UserFacingError('Nothing to paste. Copy the text of your booking first.');
    }
    await composer.attachText(text);
  }

  async function offerSettings(): Promise<void> {
    const answer = await dialogs.showDialog({
      title: 'Access is turned off',
      message: 'To add a picture of a booking, allow the camera and photos in Settings.',
      cancelLabel: 'Not now',
      actions: [{ label: 'Open Settings', value: 'settings' }],
    });
    if (answer) {
      await device.openAppSettings();
    }
  }

  async function attachFiles(pickFiles: () => Promise<LocalFile[]>): Promise<void> {
    try {
      await Promise.all((await pickFiles()).map((file) => composer.attachFile(file)));
    } catch (error) {
      if (!(error instanceof PermissionDeniedError)) {
        throw error;
      }
      await offerSettings();
    }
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
      onPress: () => runAction(() => attachFiles(() => pickers.pickPhotos(maxFileCount))),
    },
    {
      label: 'Take a photo',
      description: 'A printed ticket or boarding pass',
      icon: Camera,
      onPress: () => runAction(() => attachFiles(() => pickers.takePhoto())),
    },
    {
      label: 'Choose a file',
      description: 'PDF, email, calendar file or pass, up to 10 MB',
      icon: FileText,
      onPress: () => runAction(() => attachFiles(() => pickers.pickDocument('booking'))),
    },
  ];
  return <ActionMenu title="Add a booking" actions={actions} {...menuProps} />;
}
