import type { LocalDate } from '@daybyday/core';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useMemo, useState, type ReactElement } from 'react';
import { Button, IconButton, LoadingState, Screen } from '../../components';
import { DayStrip } from '../../components/event';
import { listDraftDays } from '../../guide/drafts';
import { useChat, useConversationState } from '../../hooks/guide-hooks';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import type { RouteProps } from '../../routes/routes';
import { useMapUnavailableNotice } from '../../components/map/useMapUnavailableNotice';
import { ApplyBar } from './cards/ApplyBar';
import { describeDraftSize } from './draft/describe-draft';
import { DraftDayList } from './draft/DraftDayList';
import { DraftMap } from './draft/DraftMap';

export function DraftScreen({ route, navigation }: RouteProps<'Draft'>): ReactElement {
  const { tripId, messageId } = route.params;
  const plan = useTripPlan(tripId);
  const chat = useChat(tripId);
  const isRunning = useConversationState(tripId).status === 'running';
  const hasMap = useMapUnavailableNotice() === null;
  const [prefersMap, setPrefersMap] = useState(false);
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const days = useMemo(() => listDraftDays(chat?.turns ?? [], messageId), [chat, messageId]);
  const cards = useMemo(() => days.flatMap((day) => day.cards), [days]);
  const firstReply = chat?.turns.flat().find(({ message }) => message.id === messageId);
  const dayIndex = plan.days.find(({ date }) => date === selectedDate)?.index ?? null;
  const showsMap = hasMap && prefersMap;

  function openDay(date: LocalDate | undefined): void {
    setSelectedDate(date);
    setPrefersMap(false);
  }

  return (
    <Screen
      title="Your draft"
      subtitle={describeDraftSize(days)}
      body="fixed"
      action={
        hasMap && (
          <IconButton
            icon={showsMap ? List : MapIcon}
            label={showsMap ? 'Show as a list' : 'Show the map'}
            onPress={() => setPrefersMap(!showsMap)}
          />
        )
      }
      toolbar={
        showsMap && (
          <DayStrip
            startDate={plan.startDate}
            endDate={plan.endDate}
            selectedIndex={dayIndex}
            hasDayColors
            onSelect={(index) => setSelectedDate(plan.days[index].date)}
            onSelectAll={() => setSelectedDate(undefined)}
          />
        )
      }
      footer={
        <>
          {chat && !isRunning && <ApplyBar tripId={tripId} chat={chat} shownCards={cards} />}
          <Button
            label="Change something"
            variant="text"
            size="compact"
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      {!chat && <LoadingState message="Opening your draft" />}
      {chat && showsMap && (
        <DraftMap tripId={tripId} cards={cards} dayIndex={dayIndex} onOpenDay={openDay} />
      )}
      {chat && !showsMap && (
        <DraftDayList
          plan={plan}
          text={firstReply?.message.text ?? ''}
          days={days}
          reviewer={chat.reviewer}
          expandedDate={selectedDate}
          onExpand={openDay}
        />
      )}
    </Screen>
  );
}
