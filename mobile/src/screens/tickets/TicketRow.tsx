import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ActionMenu, IconButton, ListRow, Spinner, type MenuAction } from '../../components';
import { useIsOnline } from '../../hooks/sync-hooks';
import { describeUpload } from '../media/describe-upload';
import type { MediaItem } from '../../media/media-items';
import { useFileUri } from '../media/useFileUri';
import { useMediaActions } from '../media/useMediaActions';
import type { Tone } from '../../theme';

interface TicketRowProps {
  ticket: MediaItem;
  canEdit: boolean;
}

function describeDownload(isStored: boolean, isOnline: boolean): { message: string; tone: Tone } {
  if (isStored) {
    return { message: 'Available offline', tone: 'accent' };
  }
  const hint = isOnline ? 'Tap to download it now.' : "Downloads when you're online.";
  return { message: `Not on this phone yet. ${hint}`, tone: 'warning' };
}

export function TicketRow({ ticket, canEdit }: TicketRowProps): ReactElement {
  const isOnline = useIsOnline();
  const isStored = useFileUri(ticket, 'full') !== undefined;
  const { openItem, shareItem, retryUpload, deleteItem, isOpening } = useMediaActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const title = ticket.fileName || 'Ticket';
  const upload = describeUpload(ticket, isOnline);
  const { message, tone } = upload ?? describeDownload(isStored, isOnline);

  const actions: MenuAction[] = [{ label: 'Share', icon: Share, onPress: () => shareItem(ticket) }];
  if (canEdit && upload?.canRetry) {
    actions.push({ label: 'Retry upload', icon: RefreshCw, onPress: () => retryUpload(ticket) });
  }
  if (canEdit || !ticket.hasRecord) {
    actions.push({
      label: 'Delete ticket',
      icon: Trash,
      isDestructive: true,
      onPress: () => deleteItem(ticket),
    });
  }

  return (
    <>
      <ListRow
        aria-label={`${title}, ${message}`}
        aria-busy={isOpening}
        title={title}
        subtitle={message}
        icon={Ticket}
        tone={tone}
        trailing={isOpening && <Spinner />}
        action={
          <IconButton
            icon={Ellipsis}
            label={`Options for ${title}`}
            variant="plain"
            onPress={() => setIsMenuOpen(true)}
          />
        }
        isDisabled={isOpening}
        onPress={() => openItem(ticket)}
      />
      <ActionMenu
        title={title}
        actions={actions}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
