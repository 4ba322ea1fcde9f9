import type { PlanEvent } from '@daybyday/core';

export interface EventProps {
  event: PlanEvent;
}
