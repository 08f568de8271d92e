import { COMMON_FRACTIONS, quantityToText } from '@shared-recipe-shopping/core';
import { Pressable, StyleSheet, View } from 'react-native';
import { deviceLocale } from '@/device/locale';
import { Text } from '@/ui/Text';
import { colors, radius, TOUCH_TARGET } from '@/ui/theme';
import { readQuantity } from './amount-draft';

const RANGE_KEY = { glyph: '–', words: 'to, for a range' };

/** A fraction takes the place of the last number's fraction: "1", "1¼" and "1.125" all become "1½". */
function withKey(text: string, glyph: string) {
  const start = text.trim();
  if (glyph === RANGE_KEY.glyph) return start === '' || /[-–]$/.test(start) ? start : start + glyph;
  const typed = readQuantity(start, true);
  if (typed.ok && typed.quantity !== null) {
    const low = typed.quantityMax ? `${quantityToText({ quantity: typed.quantity }, deviceLocale())}–` : '';
    return `${low}${Math.floor(typed.quantityMax ?? typed.quantity) || ''}${glyph}`;
  }
  // Not a number yet, as in "0", "1 3/" or "2–".
  return start.replace(/ ?([¼-¾⅐-⅞]|\d{1,9}\/\d*|[.,]\d*)$/, '').replace(/(^|[-– ])0$/, '$1') + glyph;
}

// A browser moves the focus on mouse down, which it also fires for a tap. Phones ignore this prop.
const keepFocus = { onMouseDown: (event: { preventDefault(): void }) => event.preventDefault() };

interface Props {
  text: string;
  onChangeText(text: string): void;
  allowRange?: boolean;
}

/** The keys that a phone's number pad lacks. */
export function FractionKeys({ text, onChangeText, allowRange }: Props) {
  return (
    <View role="toolbar" aria-label="Fractions" style={styles.keys} {...keepFocus}>
      {(allowRange ? [...COMMON_FRACTIONS, RANGE_KEY] : COMMON_FRACTIONS).map(({ glyph, words }) => (
        <Pressable
          key={glyph}
          role="button"
          aria-label={words}
          tabIndex={-1}
          onPress={() => onChangeText(withKey(text, glyph))}
          style={({ pressed }) => [styles.key, pressed && styles.pressed]}
        >
          <Text variant="heading" maxFontSizeMultiplier={1.6}>
            {glyph}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', height: TOUCH_TARGET },
  key: {
    flex: 1,
    maxWidth: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radius.button,
    backgroundColor: colors.fill,
  },
  pressed: { backgroundColor: colors.selected },
});
