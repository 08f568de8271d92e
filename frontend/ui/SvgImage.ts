export { Image as SvgImage } from 'expo-image';
