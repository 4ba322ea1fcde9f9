import { MEMBER_ROLES, type TripMember } from '@daybyday/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { Banner, Button, Card, Screen, SectionHeader, Text } from '../../components';
import { useIsOnline } from '../../hooks/sync-hooks';
import { useLiveRecords, useTripPlan } from '../../hooks/open-trip-hooks';
import { useTripRole } from '../../hooks/trip-list-hooks';
import { useUser } from '../../hooks/session-hooks';
import type { RouteProps } from '../../routes/routes';
import { InviteLinks } from './InviteLinks';
import { InviteSheet } from './InviteSheet';
import { LeaveTripButton } from './LeaveTripButton';
import { MemberRow } from './MemberRow';
import { NamedTravellers } from './NamedTravellers';

function compareRoles(first: TripMember, second: TripMember): number {
  return MEMBER_ROLES.indexOf(first.role) - MEMBER_ROLES.indexOf(second.role);
}

export function PeopleScreen({ route }: RouteProps<'People'>): ReactElement {
  const { tripId } = route.params;
  const user = useUser();
  const { title } = useTripPlan(tripId);
  const isOwner = useTripRole(tripId) === 'owner';
  const isOnline = useIsOnline();
  const members = useLiveRecords(tripId, 'tripMember');
  const [isInviting, setIsInviting] = useState(false);
  const activeMembers = members.filter(({ status }) => status === 'active').sort(compareRoles);
  const pendingMembers = members.filter(({ status }) => status === 'pending');
  const ownMember = activeMembers.find(({ userId }) => userId === user.id);

  function renderMember(member: TripMember): ReactElement {
    return <MemberRow key={member.id} member={member} canManageMembers={isOwner && isOnline} />;
  }

  const footer = isOwner ? (
    <Button
      label="Invite"
      icon={UserPlus}
      size="large"
      isDisabled={!isOnline}
      onPress={() => setIsInviting(true)}
    />
  ) : (
    ownMember && <LeaveTripButton ownMember={ownMember} tripTitle={title} isDisabled={!isOnline} />
  );
  return (
    <Screen title="People" subtitle={title} footer={footer}>
      {!isOnline && (
        <Banner
          icon={CloudOff}
          message="Inviting people and changing members needs a connection."
        />
      )}
      <Card padding="rows">{activeMembers.map(renderMember)}</Card>
      <NamedTravellers tripId={tripId} />
      {pendingMembers.length > 0 && (
        <>
          <SectionHeader title="Invited" />
          <Card padding="rows">{pendingMembers.map(renderMember)}</Card>
        </>
      )}
      {activeMembers.length + pendingMembers.length === 1 && (
        <Text variant="caption" align="center">
          Travelling with others? Invite them, and everyone has the same plan on their phone.
        </Text>
      )}
      {isOwner && <InviteLinks tripId={tripId} />}
      <InviteSheet tripId={tripId} isOpen={isInviting} onClose={() => setIsInviting(false)} />
    </Screen>
  );
}
