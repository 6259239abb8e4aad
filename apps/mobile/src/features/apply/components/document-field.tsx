import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldMessage, Icon, Pressable, Row, Section, Text } from '@/components';
import { PhotoStrip } from '@/features/photos/components/photo-strip';
import { createStyles, radius, spacing } from '@/theme';

import type { DocumentUpload } from '../hooks/use-document-upload';

type DocumentFieldProps = { upload: DocumentUpload; illustration: ReactNode };

export function DocumentField({ upload, illustration }: DocumentFieldProps) {
  const styles = useStyles();

  return (
    <Section title={upload.title}>
      {/* On a small phone only the top of this field is above the fold. */}
      <FieldMessage error={upload.error} />
      {upload.photos.length > 0 ? (
        <PhotoStrip photos={upload.photos} tileStyle={styles.photo} onRemove={upload.remove} onRetry={upload.retry} />
      ) : (
        <Pressable
          aria-label="Add a photo"
          accessibilityHint={`${upload.title}. ${upload.hint}`}
          onPress={upload.add}
          style={[styles.frame, Boolean(upload.error) && styles.invalid]}
        >
          <View style={styles.illustration}>{illustration}</View>
          <Row gap="sm">
            <Icon name="camera-outline" />
            <Text variant="bodyStrong">Add a photo</Text>
          </Row>
          <Text variant="caption" color="textSecondary" align="center">
            {upload.hint}
          </Text>
        </Pressable>
      )}
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  photo: { flex: 1, aspectRatio: 4 / 3 },
  frame: {
    minHeight: 208,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radius.card,
  },
  invalid: { borderColor: colors.danger },
  illustration: { opacity: 0.55 },
}));
