import { Pressable, StyleSheet, type PressableProps } from 'react-native';
import { isSecondTap } from './double-tap';
import { Icon, type IconName } from './Icon';
import { colors, radius, TOUCH_TARGET } from './theme';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  icon: IconName;
  label: string;
  color?: string;
  /** Drawn as the round, pale green button that adds things. */
  outlined?: boolean;
  /** Quick taps all count, as on a stepper. */
  repeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  color = colors.link,
  outlined,
  repeatable,
  onPress,
  ...props
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.button,
        outlined && styles.outlined,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      onPress={(event) => (repeatable || !isSecondTap(event)) && onPress?.(event)}
      {...props}
    >
      <Icon name={icon} size={outlined ? 26 : 22} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  outlined: { backgroundColor: colors.fill, borderWidth: 2, borderColor: colors.outline },
  pressed: { backgroundColor: colors.selected },
  disabled: { opacity: 0.4 },
});
