import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '../../hooks/useLocale';
import { RADII, SPACING } from '../../styles/theme';
import { createStyleHook } from '../../styles/themeContext';
import { Banner } from './Banner';
import { Button, IconButton } from './Button';
import { ListCard } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Row } from './Stack';
import { Text } from './Text';

/** A modal bottom sheet, visible while it is mounted. `isTall` keeps its height constant. */
export function Sheet({ title, isTall, onClose, children }) {
  const styles = useStyles();
  const { t } = useLocale();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={onClose} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={[styles.sheet, isTall && styles.tall, { marginTop: top + SPACING.xl }]}>
          <Row style={styles.titleRow}>
            <Text variant="heading" role="heading" grow>
              {title}
            </Text>
            <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.lg }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Shows a failure inside a Sheet, which covers toasts. */
export function SheetError({ error }) {
  const { describeError } = useLocale();
  return (
    error && <Banner icon="alert-circle-outline" tone="danger" message={describeError(error)} />
  );
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  isLoading,
  error,
  onConfirm,
  onClose,
}) {
  const { t } = useLocale();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{message}</Text>
      <SheetError error={error} />
      <Button
        variant={confirmVariant}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button variant="secondary" label={t('common.notNow')} onPress={onClose} />
    </Sheet>
  );
}

/** A ConfirmSheet that runs `action` (see useAction) with `argument`, and closes if it succeeds. */
export function ActionSheet({ action, argument, onSuccess, onClose, ...props }) {
  async function runAction() {
    if (!(await action.run(argument))) return;
    onClose();
    onSuccess?.();
  }

  const error = action.argument === argument && action.error;
  return (
    <ConfirmSheet
      isLoading={action.isPending}
      error={error}
      onConfirm={runAction}
      onClose={onClose}
      {...props}
    />
  );
}

/** A list of `{value, label, description, icon}` options, of which one is selected. */
export function OptionList({ options, value, onChange }) {
  return (
    <ListCard>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            icon={option.icon}
            title={option.label}
            subtitle={option.description}
            trailing={
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isSelected ? 'link' : 'inputOutline'}
              />
            }
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </ListCard>
  );
}

export function OptionSheet({ options, value, onChange, onClose, children, ...sheetProps }) {
  function selectOption(optionValue) {
    onChange(optionValue);
    onClose();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {children}
      {options.length > 0 && <OptionList options={options} value={value} onChange={selectOption} />}
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.header,
    borderTopRightRadius: RADII.header,
    boxShadow: `0 -1px 0 ${colors.outline}`,
    backgroundColor: colors.background,
  },
  tall: { flexGrow: 1 },
  titleRow: { paddingTop: SPACING.lg, paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
}));
