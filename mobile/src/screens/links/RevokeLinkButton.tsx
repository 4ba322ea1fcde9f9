import type { LinkKind, TripLink } from '@daybyday/core';
import type { ReactElement } from 'react';
import { Button, useBusyAction, useShowToast } from '../../components';
import { useIsOnline } from '../../hooks/sync-hooks';
import { useConfirm } from '../../hooks/useConfirm';
import type { TripLinks } from './useTripLinks';

export interface RevokeLinkButtonProps {
  link: TripLink;
  tripLinks: TripLinks;
}

const CONFIRMATIONS: Record<LinkKind, { title: string; message: string }> = {
  invite: {
    title: 'Turn off this invite link?',
    message: 'Nobody else can join with it. Those who have joined stay on the trip.',
  },
  view: {
    title: 'Turn off the web page?',
    message: 'The link stops working for everyone who has it.',
  },
  calendar: {
    title: 'Turn off this calendar feed?',
    message: 'Calendars that follow it stop updating.',
  },
};

export function RevokeLinkButton({ link, tripLinks }: RevokeLinkButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const confirmAction = useConfirm();
  const showToast = useShowToast();
  const { runAction, isBusy } = useBusyAction();

  async function revokeLink(): Promise<void> {
    if (await confirmAction({ ...CONFIRMATIONS[link.kind], confirmLabel: 'Turn off' })) {
      await tripLinks.revokeLink(link.id);
      showToast({ message: 'Link turned off' });
    }
  }

  return (
    <Button
      label="Turn off"
      variant="text"
      isBusy={isBusy}
      isDisabled={!isOnline}
      onPress={() => runAction(revokeLink)}
    />
  );
}
