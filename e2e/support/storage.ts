/** Everything that the browser holds for the app, by key. */
const storedOnDevice = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await done(indexedDB.open('keyval-store'))).transaction('keyval').objectStore('keyval');
    const [keys, values] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
    return { ...localStorage, ...Object.fromEntries(keys.map((key, index) => [key, values[index]])) };
  });

export const storedKeys = async (page) => Object.keys(await storedOnDevice(page));

/** The device's copy of a collection, as text. It follows the screen after a moment. */
export const savedCopyOf = (page, collection) => async () =>
  Object.entries(await storedOnDevice(page)).find(
    ([key]) => key.startsWith('cache/') && key.endsWith(collection),
  )?.[1] ?? '';
