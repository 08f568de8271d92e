/** What outlives a run of the app: the phone's three stores, and a server that answers as it is told. */
export const device = {
  secure: new Map(),
  small: new Map(),
  large: new Map(),
  secureStoreFault: undefined,
  online: true,
  replies: {},
  requests: [],
};

export function resetDevice() {
  for (const store of [device.secure, device.small, device.large]) store.clear();
  Object.assign(device, { secureStoreFault: undefined, online: true, replies: {}, requests: [] });
}

export const storeOn = (map) => ({
  get: async (key) => map.get(key) ?? null,
  set: async (key, value) => void map.set(key, value),
  remove: async (key) => void map.delete(key),
  keys: async () => [...map.keys()],
});

const unlessFaulty = (call) => jest.fn((...given) => device.secureStoreFault?.() ?? call(...given));

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: unlessFaulty(storeOn(device.secure).get),
  setItemAsync: unlessFaulty(storeOn(device.secure).set),
  deleteItemAsync: unlessFaulty(storeOn(device.secure).remove),
};

/** Stands in for the network under axios. A route with no entry in `replies` is out of reach. */
export async function adapter({ url, data, headers }) {
  const reply = device.online && device.replies[url];
  if (!reply) throw new Error('Network Error');
  device.requests.push({ url, body: data && JSON.parse(data), authorization: headers.get('authorization') });
  const { status = 200, body = null, headers: extra } = await reply();
  return { status, data: JSON.stringify(body), headers: { 'recipe-shopping-api': '1', ...extra } };
}

export const ANNA = {
  id: 'anna',
  email: 'anna@example.com',
  displayName: 'Anna',
  createdAt: '2027-01-01T00:00:00.000Z',
};
