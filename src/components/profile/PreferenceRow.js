import { useLocale } from '../../hooks/useLocale';
import { usePreferences } from '../../hooks/usePreferences';
import { useToggle } from '../../hooks/useToggle';
import { ListRow, OptionSheet } from '../common';

export function PreferenceRow({ name, icon }) {
  const { t } = useLocale();
  const preferences = usePreferences();
  const sheet = useToggle();
  const { title, options } = t(`preferences.${name}`, { returnObjects: true });
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options[preferences[name]]}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={title}
          options={Object.entries(options).map(([value, label]) => ({ value, label }))}
          value={preferences[name]}
          onChange={(value) => preferences.updatePreferences({ [name]: value })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
