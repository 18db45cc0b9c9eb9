import { useWindowDimensions, View } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { useStyles } from '../../styles/QuestionnaireStyles';
import { Card, Icon, Stack, Text } from '../common';

const SCALE_VALUES = [1, 2, 3, 4, 5];
const MIN_REGULAR_HEIGHT = 740;

export function Question({ item, answer, onAnswer }) {
  const styles = useStyles();
  const { t } = useLocale();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  useAnnouncement(item.text);

  return (
    <Stack gap="lg">
      <Card isHighlighted gap="sm" style={isCompact ? styles.compactQuestion : styles.question}>
        <Text variant="caption" color="muted">
          {t('questionnaire.prompt')}
        </Text>
        <Animated.View key={item.id} entering={FadeInRight.duration(180)}>
          <Text variant={isCompact ? 'heading' : 'title'}>{item.text}</Text>
        </Animated.View>
      </Card>
      <Stack gap="sm" role="radiogroup">
        {SCALE_VALUES.map((value) => {
          const isSelected = value === answer;
          const label = t(`questionnaire.scale.${value}`);
          return (
            <Card
              key={value}
              role="radio"
              aria-checked={isSelected}
              aria-label={label}
              style={[
                styles.option,
                isCompact && styles.compactOption,
                isSelected && styles.selectedOption,
              ]}
              onPress={() => onAnswer(value)}
            >
              <View style={[styles.value, isSelected && styles.selectedValue]}>
                <Text
                  variant="bodyStrong"
                  color={isSelected ? 'onAccent' : 'link'}
                  maxFontSizeMultiplier={1.3}
                >
                  {value}
                </Text>
              </View>
              <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} grow>
                {label}
              </Text>
              {isSelected && <Icon name="checkmark" color="onPrimary" />}
            </Card>
          );
        })}
      </Stack>
    </Stack>
  );
}
