import type { TripLink } from '@daybyday/core';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Button, Card, Columns, ListRow, useRunAction } from '../../components';
import { formatCount } from '../../format';
import { useNow } from '../../hooks/useNow';
import { LinkAddress } from '../links/LinkAddress';
import { LinksErrorBanner } from '../links/LinksErrorBanner';
import { RevokeLinkButton } from '../links/RevokeLinkButton';
import { useTripLinks } from '../links/useTripLinks';
import { countRemainingDays } from './invite-expiry';
import { ROLE_NOUNS } from './member-text';
import { useShareInviteLink } from './useShareInviteLink';

function describeExpiry(link: TripLink, now: number): string {
  const dayCount = countRemainingDays(link, now);
  return dayCount > 0 ? `Expires in ${formatCount(dayCount, 'day')}` : 'Expires soon';
}

/** A card for each working invite link. For the trip's owner. */
export function InviteLinks({ tripId }: { tripId: string }): ReactElement {
  const tripLinks = useTripLinks(tripId);
  const shareInviteLink = useShareInviteLink(tripId);
  const runAction = useRunAction();
  const now = useNow();
  const inviteLinks = tripLinks.links.filter(({ kind }) => kind === 'invite');
  return (
    <>
      <LinksErrorBanner tripLinks={tripLinks} />
      {inviteLinks.map((link) => (
        <Card key={link.id} gap="sm">
          <ListRow
            icon={Link}
            title="Invite link"
            subtitle={`Anyone who has it can join as ${ROLE_NOUNS[link.role ?? 'viewer']}.`}
            meta={describeExpiry(link, now)}
          />
          {link.url !== null && <LinkAddress url={link.url} />}
          <Columns>
            <Button
              label="Share"
              icon={Share}
              variant="tonal"
              onPress={() => runAction(() => shareInviteLink(link))}
            />
            <RevokeLinkButton link={link} tripLinks={tripLinks} />
          </Columns>
        </Card>
      ))}
    </>
  );
}
