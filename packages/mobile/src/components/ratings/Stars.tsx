// Star rows: the input of one criterion, and a compact score.
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { STAR_COUNTS } from '../../helpers/ratingSchema';
import { t } from '../../strings';
import { touchTarget } from '../../theme';
import { AppText, Column, FieldError, Row, Touchable } from '../ui';

function StarGlyph({ size, isFilled }: { size: number; isFilled: boolean }) {
  const { colors } = useAppearance();
  return (
    <View aria-hidden>
      <Star
        size={size}
        strokeWidth={1.5}
        color={isFilled ? colors.star : colors.controlBorder}
        fill={isFilled ? colors.star : colors.transparent}
      />
    </View>
  );
}

interface StarInputProps {
  label: string;
  /** 0 until the user chooses. */
  value: number;
  onChange: (starCount: number) => void;
  error?: string;
}

export function StarInput({ label, value, onChange, error }: StarInputProps) {
  const selectedCount = STAR_COUNTS.find(starCount => starCount === value);
  return (
    <Column gap="none">
      <Row justify="space-between">
        <AppText variant="label">{label}</AppText>
        {selectedCount && (
          <AppText variant="caption" color="textSecondary">
            {t(`ratings.grades.stars${selectedCount}`)}
          </AppText>
        )}
      </Row>
      <Row role="radiogroup" aria-label={label} gap="none">
        {STAR_COUNTS.map(starCount => (
          <Touchable
            key={starCount}
            role="radio"
            aria-checked={starCount === value}
            aria-label={t('ratings.stars', { value: starCount })}
            onPress={() => onChange(starCount)}
            style={styles.star}
          >
            <StarGlyph size={32} isFilled={starCount <= value} />
          </Touchable>
        ))}
      </Row>
      <FieldError error={error} />
    </Column>
  );
}

export function StarScore({ score, isLarge = false }: { score: number; isLarge?: boolean }) {
  const value = score.toFixed(1);
  return (
    <Row accessible role="img" aria-label={t('ratings.stars', { value })} gap="xs">
      <StarGlyph size={isLarge ? 26 : 16} isFilled />
      <AppText variant={isLarge ? 'display' : 'heading'}>{value}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  star: { flex: 1, height: touchTarget.minimum, alignItems: 'center', justifyContent: 'center' },
});
