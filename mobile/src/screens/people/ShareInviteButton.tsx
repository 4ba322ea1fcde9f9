import { INVITE_TTL_DAYS, type CompanionRole } from '@daybyday/core';
import { useMutation } from '@tanstack/react-query';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { Banner, Button } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useTripLinks } from '../links/useTripLinks';
import { countRemainingDays } from './invite-expiry';
import { useShareInviteLink } from './useShareInviteLink';

export interface ShareInviteButtonProps {
  tripId: string;
  role: CompanionRole;
  onShared: () => void;
}

const MIN_REUSED_LINK_DAYS = INVITE_TTL_DAYS / 2;

/** Shares a recent invite link for `role`, or else a new one. */
export function ShareInviteButton({
  tripId,
  role,
  onShared,
}: ShareInviteButtonProps): ReactElement {
  const { links, createLink } = useTripLinks(tripId);
  const shareInviteLink = useShareInviteLink(tripId);
  const now = useNow();
  const recentLink = links.find(
    (link) => link.role === role && countRemainingDays(link, now) >= MIN_REUSED_LINK_DAYS,
  );
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () =>
      shareInviteLink(recentLink ?? (await createLink({ kind: 'invite', role }))),
    onSuccess: onShared,
  });
  return (
    <>
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      <Button
        label="Share invite link"
        icon={Link}
        size="large"
        isBusy={isPending}
        onPress={() => mutate()}
      />
    </>
  );
}
