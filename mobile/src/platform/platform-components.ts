import type { Coordinates, LocalDate } from '@daybyday/core';
import type { ReactElement } from 'react';

export interface MapPin extends Coordinates {
  id: string;
  title: string;
  color: string;
  opacity?: number;
  /** Replaces the system's pin, and is centred on the location. Its `key` must change with its look. */
  marker?: ReactElement;
  /** It is drawn above the others, and the camera moves to it when the selection changes. */
  isSelected?: boolean;
  /** Drawn, but left out when the camera is fitted; for example the airport at home. */
  isDistant?: boolean;
}

export interface MapRoute {
  id: string;
  color: string;
  points: Coordinates[];
}

/** The map fills its parent, and fits its camera to `pins` whenever the set of pin ids changes. */
export interface MapViewProps {
  pins: MapPin[];
  routes: MapRoute[];
  /** Shown while there is no pin. */
  initialCenter: Coordinates | null;
  /** The height that other views cover at the bottom. */
  bottomInset?: number;
  onPinPress?: (pinId: string) => void;
  onMapPress?: (coordinates: Coordinates) => void;
}

/** The picker is open while it is mounted. Values are on the wall clock and have no zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** A `LocalDate` or a `LocalTime`, according to `mode`. */
  value: string;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
