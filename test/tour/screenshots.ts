// `npm run screenshots` writes screenshots/<scene>/<role>/<screen>-<width>.png. To take fewer:
//   SCREENS='^(Plan|Block)' WIDTHS=360 LOCALE=fi-FI npm run screenshots -- -g 'long planner'
import { logins } from '../../dev/logins';
import { test, viewports } from '../browser/support/fixtures';
import { scenes } from './scenes';
import { settle, tourEntrance, tourTabs } from './tour';

/** Longer screens are scrolled, and get a picture for each page: Block-390, Block.2-390 and so on. */
const MOST_PAGES = 4;

const standardSizes = Object.values(viewports);
const sizeOf = (width) =>
  standardSizes.find((size) => size.width === width) ?? { width, height: 740 };
const sizes = process.env.WIDTHS?.split(',').map(Number).map(sizeOf) ?? standardSizes;
const wanted = new RegExp(process.env.SCREENS ?? '');

/** Scrolls the open screen or sheet to a page. False if that shows next to nothing new. */
const scrollToPage = (page, number) =>
  page.evaluate((index) => {
    const scroller = [
      ...(document.querySelector('[role=dialog]') ?? document).querySelectorAll('div'),
    ].findLast((one) => one.checkVisibility() && getComputedStyle(one).overflowY === 'auto');
    if (!scroller) return false;
    const before = scroller.scrollTop;
    scroller.scrollTop = index * 0.95 * scroller.clientHeight;
    return scroller.scrollTop - before > 48;
  }, number - 1);

const camera = (folder) => ({
  sizes,
  isWanted: (name) => wanted.test(name),
  async examine(page, name) {
    const take = (file) =>
      page.screenshot({ path: `screenshots/${folder}/${file}-${page.viewportSize().width}.png` });
    await take(name);
    for (let number = 2; number <= MOST_PAGES && (await scrollToPage(page, number)); number++) {
      await settle(page);
      await take(`${name}.${number}`);
    }
    await scrollToPage(page, 1);
  },
});

test('entrance', ({ device }) => tourEntrance({ device }, camera('entrance')));

for (const [scene, loginOf] of Object.entries(scenes)) {
  for (const role of Object.keys(logins)) {
    test(`${scene} ${role}`, ({ device, signIn }) =>
      tourTabs({ device, signIn }, loginOf(role), camera(`${scene}/${role}`)));
  }
}
