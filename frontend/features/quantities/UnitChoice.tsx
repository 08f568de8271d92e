import { UNIT_SYSTEMS, type UnitSystem } from '@shared-recipe-shopping/core';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { setUnitSystem, useUnitSystem } from './unit-system';

const LABELS: Record<UnitSystem, string> = { asWritten: 'As written', metric: 'Metric', us: 'US' };

export function UnitChoice() {
  const chosen = useUnitSystem();
  return (
    <View role="group" aria-label="Units for hints" style={styles.choice}>
      <Text variant="secondary" aria-hidden style={styles.label}>
        Hints
      </Text>
      {UNIT_SYSTEMS.map((system) => (
        <Chip
          key={system}
          label={LABELS[system]}
          selected={system === chosen}
          onPress={() => setUnitSystem(system)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  label: { flexGrow: 1 },
});
