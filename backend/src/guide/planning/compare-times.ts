import type { LocalTime } from '@daybyday/core';

export function getEarlierTime(time: LocalTime, otherTime = time): LocalTime {
  return otherTime < time ? otherTime : time;
}

export function getLaterTime(time: LocalTime, otherTime = time): LocalTime {
  return otherTime > time ? otherTime : time;
}
