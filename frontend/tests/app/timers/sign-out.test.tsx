import AsyncStorage from '@react-native-async-storage/async-storage';
import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { useTimerStore } from '@/features/timers/timer-store';
import { endSession, useSession } from '@/session/session';
import { notifications, phone } from '../support/fake-phone';
import { launch, newTimer, press, wait } from './kitchen';

async function signOut() {
  useSession.setState({ signedIn: { user: { id: 'cook' }, work: { stop() {} } } });
  await act(() => endSession({ keepUnsent: false }));
  await wait();
}

async function expectNothingLeft() {
  expect(screen.getByText('No timers')).toBeVisible();
  expect([phone.alerts.size, phone.lockScreen.size]).toEqual([0, 0]);
  expect(await AsyncStorage.getItem('timers')).toBeNull();
}

test('signing out leaves no timer, alert or countdown for the next user', async () => {
  await launch();
  await newTimer({ Label: 'Tea', Seconds: '5' });
  await newTimer({ Label: 'Rice', Minutes: '5' });
  await newTimer({ Label: 'Stew', Hours: '5' });
  await press('Pause Rice');
  await wait(5);
  notifications.dismissNotificationAsync.mockClear();

  await signOut();
  await expectNothingLeft();
  expect(notifications.dismissNotificationAsync).toHaveBeenCalledTimes(3);
});

test('so does a session that ends at launch, before the timers are restored', async () => {
  await launch();
  await newTimer({ Label: 'Stew', Hours: '5' });
  act(() => useTimerStore.setState({ timers: [] }));

  await signOut();
  await expectNothingLeft();
});
