import { expect, openTab, test } from './support/fixtures';
import { button } from './support/locators';

const countdown = (page) => page.getByRole('timer');
const finished = (page) => page.getByRole('alert').filter({ hasText: 'Time is up', visible: true });
const beeps = (page) => page.evaluate(() => window.beeps);

function countBeeps() {
  const { start } = OscillatorNode.prototype;
  window.beeps = 0;
  OscillatorNode.prototype.start = function (when) {
    window.beeps += 1;
    start.call(this, when);
  };
}

/** Opens the Timers tab with a clock that moves only when the returned function is called. */
async function openTimers(page) {
  // The household is saved on the device a moment after it is shown, and a reload needs it.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  let now = Date.now();
  await page.context().clock.setFixedTime(now);
  await page.context().addInitScript(countBeeps);
  await page.reload();
  await openTab(page, 'Timers');
  return (seconds) => page.context().clock.setFixedTime((now += seconds * 1000));
}

async function startTimer(page, label, minutes) {
  await button(page, 'New timer').click();
  await page.getByRole('textbox', { name: 'Label' }).fill(label);
  await page.getByRole('textbox', { name: 'Minutes' }).fill(minutes);
  await button(page, 'Start').click();
}

test('acceptance check 12: a one-minute timer counts down through a pause and a reload, and alerts at 0', async ({
  family,
  phoneOf,
}) => {
  const page = await phoneOf(family.first);
  const pass = await openTimers(page);
  await startTimer(page, 'Eggs', '1');
  await expect(countdown(page)).toHaveText('1:00');

  await pass(20);
  await expect(countdown(page)).toHaveText('0:40');
  await button(page, 'Pause Eggs').click();
  await pass(300);
  await page.reload();
  await expect(countdown(page)).toHaveText('0:40');

  await button(page, 'Resume Eggs').click();
  await pass(10);
  await page.reload();
  await expect(countdown(page)).toHaveText('0:30');
  await pass(29);
  await expect(countdown(page)).toHaveText('0:01');
  expect(await beeps(page)).toBe(0);

  await openTab(page, 'Shopping');
  await pass(1);
  await expect(finished(page).last()).toContainText('Eggs');
  expect(await beeps(page)).toBeGreaterThan(0);

  await page.reload();
  await button(page, 'Dismiss Eggs').click();
  await openTab(page, 'Timers');
  await expect(page.getByText('No timers')).toBeVisible();
});

test("two browser tabs keep each other's timers", async ({ family, phoneOf }) => {
  const first = await phoneOf(family.first);
  await openTimers(first);
  const second = await first.context().newPage();
  await second.goto(first.url());

  await startTimer(second, 'Rice', '12');
  await startTimer(first, 'Eggs', '6');
  await expect(countdown(second)).toHaveText(['12:00', '6:00']);
  await button(second, 'Cancel Rice').click();
  await expect(countdown(first)).toHaveText(['6:00']);
});

test('the timers go when the user signs out', async ({ family, phoneOf }) => {
  const page = await phoneOf(family.first);
  await openTimers(page);
  await startTimer(page, 'Eggs', '6');
  const stored = () => page.evaluate(() => localStorage.getItem('timers'));
  expect(await stored()).toContain('Eggs');

  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sign out/ })
    .click();
  await expect.poll(stored).toBeNull();
});
