import { useNavigation } from '@react-navigation/native';

import { IconText, Touchable } from '../common';

/** A figure's footnote, which opens the list of data sources. */
export function SourceLink({ children }) {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      style={{ justifyContent: 'center' }}
      onPress={() => navigation.navigate('Sources')}
    >
      <IconText icon="information-circle-outline" iconColor="link" color="muted">
        {children}
      </IconText>
    </Touchable>
  );
}
