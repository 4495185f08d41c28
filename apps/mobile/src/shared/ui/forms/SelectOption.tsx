import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { Text } from '../components/Text';
import { colors, space } from '../theme';

export function SelectOption({ label, selected }: { label: string; selected?: boolean }) {
  return (
    <View style={styles.option}>
      <Text variant="input" style={styles.label}>
        {label}
      </Text>
      {selected && <Check size={18} color={colors.navy} />}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  label: { flex: 1 },
});
