import { PixelRatio, StyleSheet, View } from 'react-native';
import { encode } from 'uqr';
import { colors } from './theme';

const WIDTH = 220;
const QUIET_ZONE = 4;

export function QrCode({ text, label }: { text: string; label: string }) {
  const { data, size } = encode(text, { border: QUIET_ZONE });
  // Whole pixels, or seams would show between the squares.
  const square = Math.floor((WIDTH / size) * PixelRatio.get()) / PixelRatio.get();
  const darkRuns = data.flatMap((row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)].map((run) => ({ y, x: run.index, length: run[0].length })),
  );
  return (
    <View accessible role="img" aria-label={label} style={[styles.code, { width: size * square }]}>
      {darkRuns.map(({ x, y, length }) => (
        <View
          key={`${x} ${y}`}
          style={[styles.dark, { left: x * square, top: y * square, width: length * square, height: square }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  code: { aspectRatio: 1, alignSelf: 'center', backgroundColor: colors.background },
  dark: { position: 'absolute', backgroundColor: colors.title },
});
