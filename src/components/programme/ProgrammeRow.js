import { useNavigation } from '@react-navigation/native';

import { useLocale } from '../../hooks/useLocale';
import { ListRow } from '../common';

/** A ListCard row that opens the programme. */
export function ProgrammeRow({ programme, ...props }) {
  const { getProgrammeName, describeProvider } = useLocale();
  const navigation = useNavigation();
  return (
    <ListRow
      title={getProgrammeName(programme)}
      subtitle={describeProvider(programme)}
      onPress={() => navigation.push('Programme', { programmeId: programme.id })}
      {...props}
    />
  );
}
