import { formatCount } from '@longbed/shared';
import { StyleSheet } from 'react-native';

import { Icon, Pressable, Row } from '@/components';
import { useDevice } from '@/device';
import { useTheme } from '@/theme';

const STAR_COUNTS = [1, 2, 3, 4, 5];

function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  // The light theme's warning color is a brown that suits text only.
  const fillColor = useTheme().scheme === 'dark' ? 'warning' : 'accent';

  return <Icon name={isFilled ? 'star' : 'star-outline'} size={size} color={isFilled ? fillColor : 'textSecondary'} />;
}

export function Stars({ value, size = 16 }: { value: number; size?: number }) {
  return (
    <Row accessible role="img" aria-label={formatCount(value, 'star')} gap="xs">
      {STAR_COUNTS.map((count) => (
        <Star key={count} isFilled={count <= value} size={size} />
      ))}
    </Row>
  );
}

export function StarInput({ value, onChange }: { value: number; onChange: (stars: number) => void }) {
  const { haptics } = useDevice();

  return (
    <Row role="radiogroup" aria-label="Rating" justify="center">
      {STAR_COUNTS.map((count) => (
        <Pressable
          key={count}
          role="radio"
          aria-label={formatCount(count, 'star')}
          aria-checked={count === value}
          onPress={() => {
            haptics.play('selection');
            onChange(count);
          }}
          style={styles.target}
        >
          <Star isFilled={count <= value} size={36} />
        </Pressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
});
