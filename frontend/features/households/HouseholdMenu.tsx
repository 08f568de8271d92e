import { useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { useHousehold, useHouseholds, useHouseholdDirectory } from '@/sync/hooks';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { onFirstTap } from '@/ui/double-tap';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { colors, layout, radius, space, TOUCH_TARGET } from '@/ui/theme';
import { HouseholdChoices } from './HouseholdChoices';

/** The header of every tab: the active household's name, which opens the picker. */
export function HouseholdMenu() {
  const directory = useHouseholdDirectory();
  const { name } = useHousehold();
  const households = useHouseholds() ?? [];
  const { width } = useWindowDimensions();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Household: ${name}. Switch household`}
        onPress={onFirstTap(() => {
          setOpen(true);
          // Another device may have joined one. Offline, the stored list serves.
          directory.refresh().catch(() => {});
        })}
        style={({ pressed }) => [
          layout.row,
          styles.menu,
          { maxWidth: width - 2 * space.xl },
          pressed && styles.pressed,
        ]}
      >
        <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-down" size={18} color={colors.link} />
      </Pressable>
      {open && (
        <Dialog title="Your households" onDismiss={close}>
          <HouseholdChoices households={households} onChosen={close} />
          <Button variant="link" label="Close" onPress={close} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menu: { minHeight: TOUCH_TARGET, paddingHorizontal: space.m, borderRadius: radius.round },
  pressed: { backgroundColor: colors.selected },
  name: { flexShrink: 1 },
});
