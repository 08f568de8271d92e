import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, layout, radius } from './theme';

interface Props {
  label: string;
  detail?: string;
  icon?: IconName;
  /** Marks the current choice. */
  selected?: boolean;
  onPress(): void;
}

/** A wide, pale green button that leads somewhere. */
export function MenuButton({ label, detail, icon, selected, onPress }: Props) {
  return (
    <Card onPress={onPress} style={[layout.row, styles.button, selected && styles.selected]}>
      {icon && <Icon name={icon} color={colors.link} />}
      <View style={layout.grow}>
        <Text variant="name">{label}</Text>
        {detail ? (
          <Text variant="secondary" style={styles.detail}>
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon name={selected ? 'checkmark' : 'chevron-forward'} color={colors.link} />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 56, gap: 12, borderWidth: 2, borderRadius: radius.button },
  selected: { backgroundColor: colors.selected },
  detail: { color: colors.body },
});
