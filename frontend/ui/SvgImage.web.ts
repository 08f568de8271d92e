// A browser draws SVG by itself, which keeps expo-image out of the download.
export { Image as SvgImage } from 'react-native';
