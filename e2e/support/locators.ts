export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const shown = (page, text) => page.getByText(text).filter({ visible: true });
