import { Row } from './Stack';
import { Text } from './Text';

export function SectionTitle({ title, children }) {
  return (
    <Row>
      <Text variant="heading" role="heading" grow>
        {title}
      </Text>
      {children}
    </Row>
  );
}
