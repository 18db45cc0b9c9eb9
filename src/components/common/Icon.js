import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { useTheme } from '../../styles/themeContext';

export function Icon({ name, size = 20, color = 'link' }) {
  return <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}

/** An icon on a tinted square. `tone` is link, muted, success, warning or danger. */
export function IconTile({ name, tone = 'link', size = 40 }) {
  const backgroundColor = useTheme().colors[`${tone}Surface`];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.35,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}
