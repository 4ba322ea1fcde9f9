import type { TripPlan } from '@daybyday/core';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { Button, Card, ListRow, Screen, Text, useBusyAction } from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { renderItineraryHtml } from '../../export/itinerary-html';
import { useFormatters } from '../../format';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import type { RouteProps } from '../../routes/routes';
import { CalendarCard } from './CalendarCard';
import { LinkCards } from './LinkCards';

function PdfCard({ plan }: { plan: TripPlan }): ReactElement {
  const { pdf, shares } = usePlatform();
  const formatters = useFormatters();
  const { runAction, isBusy } = useBusyAction();

  async function sharePdf(): Promise<void> {
    const html = renderItineraryHtml(plan, formatters);
    await shares.shareFile(await pdf.createPdf(html, `${plan.title}.pdf`));
  }

  return (
    <Card gap="sm">
      <ListRow
        icon={FileText}
        title="PDF"
        subtitle="Every day, ready to print or send. It includes your confirmation codes and notes."
      />
      <Button label="Export PDF" isBusy={isBusy} onPress={() => runAction(sharePdf)} />
    </Card>
  );
}

export function ExportScreen({ route }: RouteProps<'Export'>): ReactElement {
  const plan = useTripPlan(route.params.tripId);
  return (
    <Screen title="Export" subtitle={plan.title}>
      <CalendarCard plan={plan} />
      <PdfCard plan={plan} />
      <Text variant="meta" align="center">
        Both work without a connection
      </Text>
      <LinkCards plan={plan} />
    </Screen>
  );
}
