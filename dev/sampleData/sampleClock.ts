import {
  toTimestamp,
  type CalendarDate,
  type TimeOfDay,
} from '../../models/time';

export function createSampleClock() {
  let now = new Date();
  return {
    getTimestamp: () => toTimestamp(now),
    getHour: () => now.getHours(),
    setTime(date: CalendarDate, time: TimeOfDay) {
      now = new Date(`${date}T${time}`);
    },
    advanceMinutes(minutes: number) {
      now.setMinutes(now.getMinutes() + minutes);
    },
  };
}

export type SampleClock = ReturnType<typeof createSampleClock>;
