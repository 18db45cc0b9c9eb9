import { RADII, SPACING } from './theme';
import { createStyleHook } from './themeContext';

export const useStyles = createStyleHook(({ colors }) => ({
  body: { flex: 1 },
  messages: { padding: SPACING.lg },
  invertedMessages: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: 0 },
  message: { paddingBottom: SPACING.md },
  bubble: { paddingVertical: SPACING.md },
  userBubble: {
    maxWidth: '86%',
    alignSelf: 'flex-end',
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.primary,
  },
  assistantBubble: { maxWidth: '94%', alignSelf: 'flex-start', borderBottomLeftRadius: SPACING.xs },
  composer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  inputFrame: { borderRadius: RADII.card + SPACING.xs, paddingHorizontal: SPACING.lg },
  input: { minHeight: 48, maxHeight: 120, textAlignVertical: 'center' },
}));
