import { expect } from '@playwright/test';

export const codeField = (page) => page.getByRole('textbox', { name: 'Code', exact: true });

export async function askForCode(page, email) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

/** From the Sign-in screen to wherever success leads. `readCode(email)` is called once the code has been sent. */
export async function signInThroughScreen(page, email, readCode) {
  await askForCode(page, email);
  await expect(codeField(page)).toBeVisible();
  await codeField(page).fill(await readCode(email));
  await expect(codeField(page)).toBeHidden();
}
