import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures.js';
import { COUNTDOWN_SCENES, SCENES, setTextSize } from './support/scenes.js';

// Controls under 48 dp, and text that is cut off or runs out of the window.
const misfitsIn = (page) =>
  page.evaluate(() => {
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
    const small = shown(
      'button, input:not([role=switch]), [role=checkbox], [role=radio], [role=link], [role=tab]',
    ).filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 48);
    const clipped = shown('[dir=auto]:not([aria-hidden] *)').filter(
      (element) =>
        element.scrollWidth > element.clientWidth + 1 ||
        element.getBoundingClientRect().right > innerWidth,
    );
    return [...small, ...clipped].map((element) => element.ariaLabel ?? element.textContent);
  });

test.use({ viewport: { width: 320, height: 568 } });

for (const [name, showScene] of Object.entries(SCENES)) {
  test(`${name}: no axe violation, small target or clipped text at 320×568`, async ({
    phone,
    page,
    server,
  }) => {
    await showScene(phone, server, server.setClock);
    if (COUNTDOWN_SCENES[name]) {
      await expect(page.getByTestId('countdown')).toBeInViewport({ ratio: 1 });
      await expect(page.getByRole('link').getByText(/Ends \d/)).toBeInViewport({ ratio: 1 });
    }
    expect(await misfitsIn(page)).toEqual([]);
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([]);
  });
}

for (const name of ['pending', 'at-limit', 'offline', 'resting', 'extend', 'schedule', 'account']) {
  test(`${name}: nothing clips at 200% text`, async ({ phone, page, server }) => {
    await setTextSize(page, 200);
    await SCENES[name](phone, server, phone.stopClock);
    await expect(page.getByRole('heading').first()).toHaveCSS('font-size', /^4[08]px$/);
    expect(await misfitsIn(page)).toEqual([]);
  });
}
