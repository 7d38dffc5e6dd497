import { groupBy } from '@standmark/domain';
import { sizes } from '@theme/tokens';
import { logins } from '../../dev/logins';
import { stops } from '../tour/stops';
import { routesWithoutStop, tourEntrance, tourTabs } from '../tour/tour';
import { expect, expectAccessible, test } from './support/fixtures';

const smallPhone = { width: 360, height: 740 };

/** Texts and controls that reach past the window's edge, outside what scrolls or pans sideways. */
const overflowing = (page) =>
  page.evaluate(() => {
    const pans = (element) =>
      element !== null &&
      (element.role === 'application' ||
        getComputedStyle(element).overflowX === 'auto' ||
        pans(element.parentElement));
    return [...document.querySelectorAll('[dir], input, button')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (left < -1 || right > innerWidth + 1) && !pans(element);
      })
      .map((element) => element.textContent || element.ariaLabel);
  });

/** Controls that a gloved thumb would miss. A calendar's seven days share the width that there is. */
const undersized = (page) =>
  page.evaluate(
    (least) =>
      [...document.querySelectorAll('button, input, [role=radio], [role=checkbox], [role=tab]')]
        .filter((element) => {
          const { width, height } = element.getBoundingClientRect();
          const size = element.dataset.testid?.startsWith('day-')
            ? height
            : Math.min(width, height);
          return size > 0 && Math.round(size) < least;
        })
        .map((element) => element.ariaLabel ?? element.textContent),
    sizes.target,
  );

const examiner = {
  sizes: [smallPhone],
  examine: (page, name) =>
    test.step(name, async () => {
      await expect(page).toHaveTitle(/. · Standmark$/);
      expect.soft(await overflowing(page), name).toEqual([]);
      expect.soft(await undersized(page), name).toEqual([]);
      await expectAccessible(page);
    }),
};

test('the tour has a stop for every route', () => expect(routesWithoutStop()).toEqual([]));

test('the screens before the tabs have titles, fit and are accessible', ({ device }) =>
  tourEntrance({ device }, examiner));

const stopsByTab = groupBy(Object.keys(stops), (name) => stops[name].path.split('/')[1]);

for (const [tab, names] of stopsByTab) {
  test(`the screens under /${tab} open from their address, have titles, fit and are accessible`, async ({
    device,
    signIn,
  }) => {
    const unseen = new Set(names);
    // An admin sees all but the customer's drafts.
    for (const login of [logins.admin, logins.inspector]) {
      if (unseen.size === 0) break;
      await tourTabs({ device, signIn }, login, {
        ...examiner,
        isWanted: (name) => unseen.delete(name),
      });
    }
    expect([...unseen]).toEqual([]);
  });
}
