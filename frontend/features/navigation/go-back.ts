import { router } from 'expo-router';

/** A page that was opened by its address has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
