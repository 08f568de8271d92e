import { router, type Href } from 'expo-router';

/** A page that was opened by its address, or reloaded, has nothing behind it. */
export const goBackOr = (home: Href) => (router.canGoBack() ? router.back() : router.replace(home));
