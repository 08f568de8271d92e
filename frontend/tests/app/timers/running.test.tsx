import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { startTimer } from '@/features/timers/alert-access';
import { LiveTimerModule, notifications, phone } from '../support/fake-phone';
import { launch, newTimer, NOON, press, returnToApp, wait } from './kitchen';

const [[foregroundHandler]] = notifications.setNotificationHandler.mock.calls;
const alertTimes = () => [...phone.alerts.values()].map(({ trigger }) => trigger.date - NOON);
const lockScreen = () => [...phone.lockScreen.values()];

test('a one-minute timer shows on the lock screen, sets an alert, and stays when done', async () => {
  await launch();
  await newTimer({ Label: 'Eggs', Minutes: '1' });

  expect(screen.getByText('1:00')).toBeVisible();
  const [{ id }] = lockScreen();
  expect(lockScreen()).toEqual([
    { id, label: 'Eggs', durationSec: 60, endsAt: NOON + 60_000, timeLeft: '1:00', link: 'app://timers' },
  ]);
  expect(LiveTimerModule.start).toHaveBeenCalledTimes(1);
  expect(phone.alerts.get(id)).toEqual({
    identifier: id,
    content: { title: 'Eggs', body: 'Time is up', sound: true },
    trigger: { type: 'date', date: NOON + 60_000, channelId: 'timer-alerts' },
  });

  await wait(59);
  expect(screen.getByText('0:01')).toBeVisible();
  expect(phone.rings).toBe(0);
  await wait(1);
  expect(phone.rings).toBe(1);
  expect(lockScreen()).toEqual([]);
  expect(notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();

  await wait(59);
  expect(phone.rings).toBe(15);
  await wait(600);
  expect(phone.rings).toBe(15);
  await press('Dismiss Eggs');
  expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith(id);
  expect(screen.getByText('No timers')).toBeVisible();
});

test('the alert sounds in the foreground too, and never before the countdown ends', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldPlaySound: true,
    shouldShowBanner: true,
  });
  await launch();
  await wait(0.4);
  await newTimer({ Seconds: '10' });
  expect(alertTimes()).toEqual([11_000]);
});

test('pause withdraws the alert and stops the lock screen, and resume sets both again', async () => {
  await launch();
  await newTimer({ Label: 'Eggs', Minutes: '1' });
  await wait(20);
  await press('Pause Eggs');
  expect(alertTimes()).toEqual([]);
  expect(lockScreen()).toMatchObject([{ endsAt: null, timeLeft: '0:40' }]);

  await wait(100);
  expect(screen.getByText('0:40')).toBeVisible();
  await press('Resume Eggs');
  expect(alertTimes()).toEqual([160_000]);
  expect(lockScreen()).toMatchObject([{ endsAt: NOON + 160_000 }]);
  expect(LiveTimerModule.start).toHaveBeenCalledTimes(1);
});

test('several run at once, and cancelling one leaves the others', async () => {
  await launch();
  await newTimer({ Label: 'Rice', Hours: '1', Minutes: '90' });
  await newTimer({ Label: 'Tea', Seconds: '30' });
  await newTimer({ Label: 'Eggs', Minutes: '1' });
  expect(screen.getByText('2:30:00')).toBeVisible();

  await press('Cancel Tea');
  expect(alertTimes()).toEqual([9_000_000, 60_000]);
  expect(lockScreen().map(({ label }) => label)).toEqual(['Rice', 'Eggs']);
  await wait(60);
  expect(phone.rings).toBe(1);
  expect(screen.getByText('2:29:00')).toBeVisible();
});

test('a finished timer sounds until it is dismissed', async () => {
  await launch();
  await newTimer({ Label: 'Eggs', Seconds: '5' });
  await wait(5);
  await wait(10);
  expect(phone.rings).toBe(3);
  await press('Dismiss Eggs');
  expect(phone.isSounding).toBe(false);
  await wait(60);
  expect(phone.rings).toBe(3);
});

test('the banner names the timer that is ringing, also when it was started first', async () => {
  await launch(<View />);
  act(() => {
    startTimer({ label: 'Stew', durationSec: 600, recipeId: null });
    startTimer({ label: 'Eggs', durationSec: 60, recipeId: null });
  });
  await wait(60);
  expect(screen.getByText('Eggs')).toBeVisible();
  await wait(540);
  await press('Dismiss Stew');
  expect(screen.getByText('Eggs')).toBeVisible();
  expect(phone.isSounding).toBe(false);
});

test('undo brings a cancelled timer back in its place, as if it had run on', async () => {
  await launch();
  await newTimer({ Label: 'Rice', Minutes: '10' });
  await newTimer({ Label: 'Eggs', Minutes: '1' });
  await press('Cancel Rice');
  await wait(5);
  await press('Undo');
  expect(screen.getAllByText(/^\d+:\d\d$/).map(({ props }) => props.children)).toEqual(['9:55', '0:55']);
  expect(alertTimes()).toEqual([60_000, 600_000]);
  expect(lockScreen()).toHaveLength(2);
});

test('a timer whose end passed before the undo rings', async () => {
  await launch();
  await newTimer({ Label: 'Tea', Seconds: '3' });
  await press('Cancel Tea');
  await wait(5);
  await press('Undo');
  expect(screen.getByText('Time is up')).toBeVisible();
  expect(phone.rings).toBe(1);
});

test('the screen stays on only while a timer runs', async () => {
  await launch();
  await newTimer({ Label: 'Eggs', Minutes: '1' });
  expect(phone.keptAwakeBy.size).toBe(1);
  await press('Pause Eggs');
  expect(phone.keptAwakeBy.size).toBe(0);
  await press('Resume Eggs');
  await returnToApp();
  expect(phone.keptAwakeBy.size).toBe(1);
  await wait(60);
  expect(phone.keptAwakeBy.size).toBe(0);
});

test.each([
  [{}, 'Enter how long the timer should run'],
  [{ Minutes: '1.5' }, 'Minutes must be a whole number, such as 5'],
  [{ Seconds: '-3' }, 'Seconds must be a whole number, such as 5'],
  [{ Hours: '721' }, 'A timer can run for at most 30 days'],
  [{ Hours: '9'.repeat(400) }, 'A timer can run for at most 30 days'],
  [{ Label: 'x'.repeat(81), Minutes: '1' }, 'The label can have at most 80 characters'],
])('the form refuses bad input %#, and keeps what was typed', async (fields, message) => {
  await launch();
  await newTimer(fields);
  expect(screen.getByText(message)).toBeVisible();
  for (const text of Object.values(fields)) expect(screen.getByDisplayValue(text)).toBeVisible();
  expect(lockScreen()).toEqual([]);
});

test('a 21st timer is refused', async () => {
  await launch();
  for (let count = 0; count < 21; count++) await newTimer({ Minutes: '5' });
  expect(screen.getByText('You can have at most 20 timers. Remove one first.')).toBeVisible();
  expect(phone.alerts.size).toBe(20);
});
