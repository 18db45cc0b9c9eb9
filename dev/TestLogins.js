import { useStore } from 'zustand';

import { Button, Chip, ChipOptions, FormGroup, Row, Sheet } from '../src/components/common';
import { useAction } from '../src/hooks/useAction';
import { useAppScope } from '../src/hooks/useScope';
import { useToggle } from '../src/hooks/useToggle';
import { DEV_SETTING_OPTIONS, devSettings } from './devSettings';

const PERSONA_LABELS = {
  new_user: 'New user',
  pupil: 'Pupil',
  undergraduate: 'Undergraduate',
  pass_holder: 'Pass holder',
  expired_pass: 'Expired pass',
  mentor: 'Mentor',
};

export function TestLogins() {
  const { anonymousHttp, authStore } = useAppScope();
  const settings = useStore(devSettings);
  const sheet = useToggle();
  const login = useAction(async (persona) => {
    const response = await anonymousHttp.post('/dev/logins', { persona });
    authStore.setState({ session: response.data, hasExpired: false });
  });

  return (
    <FormGroup label="Test logins">
      <Row wrap>
        {Object.entries(PERSONA_LABELS).map(([persona, label]) => (
          <Chip key={persona} label={label} onPress={() => login.run(persona)} />
        ))}
      </Row>
      <Button
        variant="link"
        isCompact
        icon="options-outline"
        label="Fake services"
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title="Fake services" onClose={sheet.close}>
          {Object.entries(DEV_SETTING_OPTIONS).map(([name, values]) => (
            <FormGroup key={name} label={name}>
              <Row wrap>
                <ChipOptions
                  options={values.map((value) => ({ value, label: value }))}
                  value={settings[name]}
                  onChange={(value) => devSettings.setState({ [name]: value })}
                />
              </Row>
            </FormGroup>
          ))}
        </Sheet>
      )}
    </FormGroup>
  );
}
