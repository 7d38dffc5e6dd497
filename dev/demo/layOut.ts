// Turns the order book into blocks on the ground and days in the calendar.
import { randomUUID } from 'node:crypto';
import { areaHaOf, groupBy, isoWeekday, addDays, sum } from '@standmark/domain';
import { orderSpecs, resourceSpecs, workSpecs } from './orderBook';
import { district, outline, rounded, spiral, type Between } from './terrain';

/** The date of the nth working day from `today`, where day 0 is the last one that has begun. */
export function workingDay(today: string, offset: number): string {
  let day = addDays(today, -Math.max(0, isoWeekday(today) - 5));
  for (let left = Math.abs(offset); left > 0;) {
    day = addDays(day, Math.sign(offset));
    if (isoWeekday(day) <= 5) left--;
  }
  return day;
}

export function layOut(between: Between) {
  const orders = orderSpecs.map((spec, orderIndex) => {
    const { module, dailyOutput } = resourceSpecs[spec.team[0]];
    const work = workSpecs[module];
    const estate = spiral(orderIndex, 1900);
    const sites = Array.from({ length: spec.blocks }, (_, index) => {
      const { x, y } = spiral(index, 380);
      const boundary = outline(
        between,
        district.toLatLng({ x: estate.x + x, y: estate.y + y }),
        1.1 + 10.8 * between(0, 1) ** 1.6,
      );
      const areaHa = rounded(areaHaOf({ boundary }), 1);
      const expectedQuantity =
        module === 'management' ? areaHa : 10 * rounded((areaHa * work.perHa) / 10);
      const block = {
        id: randomUUID(),
        name: `${spec.place} ${index + 1}`,
        boundary,
        areaHa,
        expectedQuantity,
        instructions: work.instructions[index % 4],
      };
      const isUnderWay = index === spec.finished;
      return {
        block,
        isUnderWay,
        isFinished: index < (spec.finished ?? 0),
        days: Math.max(isUnderWay ? 3 : 1, Math.ceil(expectedQuantity / dailyOutput)),
        firstDay: 0,
      };
    });
    return { ...spec, id: randomUUID(), module, work, sites };
  });

  // Each team's blocks follow one another, with the one under way begun two working days ago.
  for (const teamOrders of groupBy(
    orders.filter(({ stage }) => stage === 'accepted'),
    ({ team }) => team[0],
  ).values()) {
    const sites = teamOrders.flatMap((order) => order.sites);
    let day = -2 - sum(sites.filter(({ isFinished }) => isFinished).map(({ days }) => days));
    for (const site of sites) {
      site.firstDay = day;
      day += site.days;
    }
  }
  return orders;
}

export type DemoOrder = ReturnType<typeof layOut>[number];
export type Site = DemoOrder['sites'][number];
