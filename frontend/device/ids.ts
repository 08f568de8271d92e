import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Browsers offer crypto.randomUUID only on HTTPS, and a home server may have none.
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
