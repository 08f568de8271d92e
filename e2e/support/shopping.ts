export const addField = (page) => page.getByRole('textbox', { name: 'Add an item' });

export async function addItem(page, name) {
  await addField(page).fill(name);
  await addField(page).press('Enter');
}

export const toBuy = (page) => page.getByRole('checkbox', { checked: false });
export const bought = (page) => page.getByRole('checkbox', { checked: true });
export const itemRow = (page, name) => page.getByRole('checkbox', { name: new RegExp(`^${name}(,|$)`) });
export const offlineBanner = (page) => page.getByText('Offline — changes will sync').locator('visible=true');

export const storedItems = async ({ second, home }) => (await second.get(`${home.path}/items`)).body.items;
