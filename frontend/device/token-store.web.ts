// Browsers have no secure store.
export { smallStore as tokenStore } from './small-store';
