import { toCalendarDate, type CalendarDate } from './calendarDate';

export type DaySection<Item> = { key: CalendarDate; data: Item[] };

/** Groups `items`, which are sorted by time, into sections by the device's local date. */
export function groupByDay<Item>(
  items: readonly Item[],
  getTimestamp: (item: Item) => string,
): DaySection<Item>[] {
  const sections: DaySection<Item>[] = [];
  for (const item of items) {
    // Date.parse is several times faster than moment's parser, and a list can have thousands of items.
    const key = toCalendarDate(Date.parse(getTimestamp(item)));
    const lastSection = sections.at(-1);
    if (lastSection?.key === key) lastSection.data.push(item);
    else sections.push({ key, data: [item] });
  }
  return sections;
}
