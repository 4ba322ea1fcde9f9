import type { Coordinates } from '@daybyday/core';
import type { IconComponent } from '../Icon';

/** One card of a `CardMap`, and its pin. Items at one location share a pin. */
export interface MapItem {
  id: string;
  place: Coordinates & { name: string; isApproximate?: boolean };
  /** A number on a day's colour, or an icon on a dark (`strong`) or a light ground. */
  marker: { number: number; color: string } | { icon: IconComponent; tone: 'strong' | 'plain' };
  /** Drawn, but left out when the camera is fitted. */
  isDistant?: boolean;
  /** A monospace line above the name. */
  meta: string;
  description?: string;
  /** A monospace line below the description. */
  footer?: string;
}
