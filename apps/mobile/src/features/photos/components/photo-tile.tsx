import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, Pressable, ProgressBar, Text } from '@/components';
import { createStyles, ColorSchemeContext, radius, spacing } from '@/theme';

import type { DisplayPhoto } from '../local-photo';
import { PhotoImage } from './photo-image';

const REMOVE_BUTTON_SIZE = 24;
const REMOVE_HIT_SLOP = 10;

type PhotoTileProps = {
  photo: DisplayPhoto;
  /** The photo's accessible name, such as "photo 2". */
  name: string;
  onOpen: () => void;
  onRetry?: () => void;
  onRemove?: () => void;
  style: StyleProp<ViewStyle>;
};

export function PhotoTile({ photo, name, onOpen, onRetry, onRemove, style }: PhotoTileProps) {
  const styles = useStyles();
  const canRetry = photo.hasFailed && onRetry !== undefined;

  return (
    <View style={style}>
      <Pressable
        aria-label={canRetry ? `Retry ${name}` : `View ${name}`}
        onPress={canRetry ? onRetry : onOpen}
        style={styles.tile}
      >
        <PhotoImage photo={photo} />
        <ColorSchemeContext value="dark">
          {photo.hasFailed && (
            <View style={[styles.cover, styles.failure]}>
              <Icon name={canRetry ? 'refresh' : 'alert-circle-outline'} color="danger" />
              <Text variant="smallStrong">{canRetry ? 'Retry' : 'Not sent'}</Text>
            </View>
          )}
          {!photo.hasFailed && photo.progress !== undefined && (
            <View style={styles.cover}>
              <ProgressBar label={`Uploading ${name}`} progress={photo.progress} />
            </View>
          )}
        </ColorSchemeContext>
      </Pressable>
      {onRemove && (
        <Pressable aria-label={`Remove ${name}`} hitSlop={REMOVE_HIT_SLOP} onPress={onRemove} style={styles.remove}>
          <Icon name="close" size={16} />
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { flex: 1, overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.subtle },
  cover: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: colors.scrim,
  },
  failure: { alignItems: 'center' },
  remove: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    width: REMOVE_BUTTON_SIZE,
    height: REMOVE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
