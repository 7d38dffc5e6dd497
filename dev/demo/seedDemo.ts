// The demo, made through the API as its people would make it.
import { randomUUID } from 'node:crypto';
import { addDays, changes, type Verdict } from '@standmark/domain';
import { localDay } from '@sync/localView';
import { logins } from '../logins';
import { workOn, type Scene } from './fieldWork';
import { layOut, workingDay, type DemoOrder } from './layOut';
import { found, hire, link, type Member, type SignIn } from './member';
import { customerNames, resourceSpecs, type ResourceKey } from './orderBook';
import { addRealLife } from './realLife';
import { seededBetween } from './terrain';

const verdictCycle: Verdict[] = [
  'accepted',
  'accepted',
  'accepted_remarks',
  'accepted',
  'rejected',
  'accepted',
  'accepted',
  'accepted_remarks',
  'accepted',
];

export async function foundCompanies(signIn: SignIn, founder: Member) {
  const admin = await found(founder, 'contractor', { name: 'Pine Ridge Harvesting' });
  const addCustomer = async (
    index: 0 | 1 | 2,
    login = { subject: `demo-buyer-${index + 1}`, name: `Demo Buyer ${index + 1}` },
  ) => {
    const buyer = await found(await signIn(login), 'customer', {
      name: customerNames[index],
      businessId: `765432${index}-1`,
    });
    await link(admin, buyer);
    return buyer;
  };
  const inspector = await hire(
    await addCustomer(0, logins.customerAdmin),
    await signIn(logins.inspector),
    'customer_inspector',
  );
  return {
    admin,
    planner: await hire(admin, await signIn(logins.planner), 'planner'),
    operator: await hire(admin, await signIn(logins.field), 'field', ['harvesting']),
    crewLeader: await hire(
      admin,
      await signIn({ subject: 'demo-crew-leader', name: 'Demo Crew Leader' }),
      'field',
      ['management', 'improvement'],
    ),
    customers: [inspector, await addCustomer(1), await addCustomer(2)] as const,
  };
}

async function placeOrder(
  { on, dateOf, planner, inspector, resourceIds }: Scene,
  order: DemoOrder,
  today: string,
) {
  const { id, module, work, sites, stage, team } = order;
  const orderedOn = stage === 'accepted' ? Math.min(-3, (sites[0]?.firstDay ?? 0) - 8) : -1;
  await inspector.save(
    ...on(
      orderedOn,
      changes.create('order', {
        id,
        contractorId: planner.companyId,
        workType: module,
        dueDate: addDays(today, order.dueDay),
        notes: work.notes,
        targets: work.targets,
      }),
      ...sites.map(({ block }) => changes.create('block', { ...block, orderId: id })),
      ...(stage === 'draft' ? [] : [changes.sendOrder(id)]),
    ),
  );
  if (stage === 'rejected')
    await planner.save(
      ...on(
        orderedOn,
        changes.rejectOrder(id, 'The ice road will not carry a forwarder by the due date.'),
      ),
    );
  if (stage !== 'accepted') return;
  const assignments = sites.flatMap(({ block, firstDay, days }) =>
    team.flatMap((key, lag) =>
      key
        ? changes.create('assignment', {
            id: randomUUID(),
            blockId: block.id,
            resourceId: resourceIds[key],
            start: dateOf(firstDay + lag),
            end: dateOf(firstDay + lag + days - 1),
          })
        : [],
    ),
  );
  await planner.save(...on(orderedOn + 1, ...assignments, changes.acceptOrder(id)));
}

/** Does nothing if the demo is there already. */
export async function seedDemo(signIn: SignIn, today = localDay(new Date())) {
  const founder = await signIn(logins.admin);
  if (founder.companyId) return;
  const { admin, planner, operator, crewLeader, customers } = await foundCompanies(signIn, founder);

  const keys = Object.keys(resourceSpecs) as ResourceKey[];
  const resourceIds = Object.fromEntries<string>(
    keys.map((key) => [key, randomUUID()]),
  ) as Scene['resourceIds'];
  await planner.save(
    ...keys.map((key) =>
      changes.create('resource', { id: resourceIds[key], ...resourceSpecs[key] }),
    ),
  );

  const between = seededBetween(2027);
  const dateOf = (day: number) => workingDay(today, day);
  // Each change comes a little after the last, so that a day's history reads in order.
  let madeSoFar = 0;
  const on: Scene['on'] = (day, ...made) =>
    made.map((change) => ({
      ...change,
      madeAt: new Date(Date.parse(`${dateOf(day)}T07:00`) + 40_000 * madeSoFar++).toISOString(),
    }));

  let assessed = 0;
  for (const order of layOut(between)) {
    const worker = order.module === 'harvesting' ? operator : crewLeader;
    const scene = {
      between,
      dateOf,
      on,
      resourceIds,
      planner,
      worker,
      inspector: customers[order.customer],
    };
    await placeOrder(scene, order, today);
    for (const [index, site] of order.sites.entries()) {
      const isAssessed = site.isFinished && !order.sites[index + 1]?.isUnderWay;
      if (site.isFinished || site.isUnderWay)
        await workOn(
          scene,
          order,
          site,
          isAssessed ? verdictCycle[assessed++ % verdictCycle.length] : undefined,
        );
    }
  }
  await addRealLife({ admin, planner, operator }, between, today);
}
