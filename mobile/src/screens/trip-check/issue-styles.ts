import type { IssueKind, IssueSeverity } from '@daybyday/core';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Layers from 'lucide-react-native/icons/layers';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import Timer from 'lucide-react-native/icons/timer';
import type { IconComponent } from '../../components';
import type { Tone } from '../../theme';

export const SEVERITY_STYLES: Record<IssueSeverity, { noun: string; tone: Tone }> = {
  error: { noun: 'problem', tone: 'error' },
  warn: { noun: 'warning', tone: 'warning' },
  info: { noun: 'note', tone: 'neutral' },
};

export const ISSUE_ICONS: Record<IssueKind, IconComponent> = {
  no_lodging: BedDouble,
  booking_mismatch: CalendarX,
  overloaded_day: Gauge,
  overlap: Layers,
  travel_gap: Timer,
  closed_place: Clock,
  dangling_flight: PlaneLanding,
};
