import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typography } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  centred?: boolean;
}

export function Text({ variant = 'body', centred, style, ...props }: Props) {
  return <NativeText style={[typography[variant], centred && styles.centred, style]} {...props} />;
}

/** An inline error that screen readers announce. Draws nothing without a message. */
export function ErrorText({ children, ...props }: Props) {
  return children ? (
    <Text variant="error" role="alert" accessibilityLiveRegion="polite" {...props}>
      {children}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
