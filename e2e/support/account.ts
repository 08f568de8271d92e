import { createSession } from '../../backend/src/platform/access/sessions';
import { apiClient } from '../../backend/tests/support/client';
import { openTab } from './fixtures';
import { button } from './locators';

export async function openAccount(page, entry?) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Account/ }).click();
  if (entry) await button(page, entry).click();
}

export async function anotherDevice(server, { user }, name, lastUsedAt = server.clock.now()) {
  const token = await createSession(server.context.database.db, user.id, lastUsedAt, name);
  return { ...apiClient(server.origin, token), user };
}
