import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Text } from '@/shared/ui';

interface Props {
  label: string;
  value: string;
  note?: string;
  style?: StyleProp<ViewStyle>;
}

export function Figure({ label, value, note, style }: Props) {
  return (
    <View accessible style={style}>
      <Text variant="caption">{label}</Text>
      <Text variant="figure">{value}</Text>
      {note !== undefined && <Text variant="caption">{note}</Text>}
    </View>
  );
}
