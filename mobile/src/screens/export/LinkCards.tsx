import type { TripLink, TripPlan } from '@daybyday/core';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Banner, ListRow, SectionHeader } from '../../components';
import { useLiveRecords } from '../../hooks/open-trip-hooks';
import { useIsOnline } from '../../hooks/sync-hooks';
import { useTripRole } from '../../hooks/trip-list-hooks';
import { usePlatform } from '../../platform/PlatformContext';
import { LinksErrorBanner } from '../links/LinksErrorBanner';
import { RevokeLinkButton } from '../links/RevokeLinkButton';
import { useTripLinks } from '../links/useTripLinks';
import { LinkCard } from './LinkCard';

/** No Android app need handle `webcal:`, and Google Calendar subscribes only on its website. */
function buildSubscriptionUrl(feedUrl: string): string {
  const webcalUrl = feedUrl.replace(/^https?:/, 'webcal:');
  return Platform.OS === 'android'
    ? `https://calendar.google.com/calendar/r?cid=${encodeURIComponent(webcalUrl)}`
    : webcalUrl;
}

/** The plan's web page and calendar feed. */
export function LinkCards({ plan }: { plan: TripPlan }): ReactElement {
  const { device, shares } = usePlatform();
  const isOnline = useIsOnline();
  const isOwner = useTripRole(plan.id) === 'owner';
  const members = useLiveRecords(plan.id, 'tripMember');
  const tripLinks = useTripLinks(plan.id);

  function renderCompanionFeed(link: TripLink): ReactElement {
    const creator = members.find(({ userId }) => userId === link.creatorId);
    return (
      <ListRow
        key={link.id}
        title={creator?.displayName ?? 'A companion'}
        subtitle="Has their own feed"
        action={<RevokeLinkButton link={link} tripLinks={tripLinks} />}
      />
    );
  }

  return (
    <>
      <SectionHeader title="Links that stay up to date" />
      {!isOnline && <Banner icon={CloudOff} message="Managing links needs a connection." />}
      <LinksErrorBanner tripLinks={tripLinks} />
      {(isOwner || tripLinks.links.some(({ kind }) => kind === 'view')) && (
        <LinkCard
          kind="view"
          tripLinks={tripLinks}
          icon={Globe}
          title="Web page"
          subtitle="For people without the app. Anyone with the link sees the days, times and places, but no codes, notes, people or money."
          createLabel="Create web page"
          action={{ label: 'Share', onPress: (url) => shares.shareText(`${plan.title}: ${url}`) }}
        />
      )}
      <LinkCard
        kind="calendar"
        tripLinks={tripLinks}
        icon={CalendarSync}
        title="Calendar feed"
        subtitle="Any calendar app can follow the times and places, without codes or notes. A change can take a day to show there."
        createLabel="Create calendar feed"
        action={{ label: 'Subscribe', onPress: (url) => device.openUrl(buildSubscriptionUrl(url)) }}
      >
        {tripLinks.links.filter(({ url }) => url === null).map(renderCompanionFeed)}
      </LinkCard>
    </>
  );
}
