import { View } from 'react-native';

import { TYPOGRAPHY } from '../../styles/theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** Text with an icon beside its first line. */
export function IconText({ icon, iconColor, variant = 'caption', color, children }) {
  const { fontSize, lineHeight } = TYPOGRAPHY[variant];
  return (
    <Row align="flex-start">
      <View style={{ height: lineHeight, justifyContent: 'center' }}>
        <Icon name={icon} size={fontSize + 3} color={iconColor ?? color} />
      </View>
      <Text variant={variant} color={color}>
        {children}
      </Text>
    </Row>
  );
}
