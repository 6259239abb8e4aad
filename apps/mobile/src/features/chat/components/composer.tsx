import { zSendMessageRequest } from '@longbed/api-client';
import { useEffect, useEffectEvent, useState } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';

import { IconButton, Row, showToast, Stack } from '@/components';
import { useDevice } from '@/device';
import { PhotoStrip } from '@/features/photos/components/photo-strip';
import { usePhotoPicker } from '@/features/photos/hooks/use-photo-picker';
import { MAX_PHOTO_COUNT, type LocalPhoto } from '@/features/photos/local-photo';
import { createStyles, fonts, MAX_FONT_SCALE, MIN_TARGET_SIZE, spacing, useTheme } from '@/theme';

import { setChatDraft, useChatDrafts } from '../draft-store';
import type { MessageContent } from '../hooks/use-conversation';

export const MAX_MESSAGE_LENGTH = zSendMessageRequest.shape.body.maxLength ?? undefined;

const LINE_HEIGHT = 20;

/** The height of the input with one line of text, at the system's text size. */
function useSingleLineHeight(): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return MIN_TARGET_SIZE + Math.ceil(LINE_HEIGHT * (fontScale - 1));
}

type ComposerProps = { conversationKey: string; onSend: (content: MessageContent) => Promise<void> };

export function Composer({ conversationKey, onSend }: ComposerProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { files } = useDevice();
  const pickPhotos = usePhotoPicker();
  const text = useChatDrafts((drafts) => drafts[conversationKey] ?? '');
  const [photos, setPhotos] = useState<LocalPhoto[]>([]);
  const [isFocused, setIsFocused] = useState(false);
  // iOS keeps a multiline input at its last height after the text is cleared.
  const emptyStyle = { height: useSingleLineHeight() };

  async function addPhotos() {
    const pickedPhotos = await pickPhotos({ title: 'Send a photo', maxCount: MAX_PHOTO_COUNT - photos.length });
    setPhotos((current) => [...current, ...pickedPhotos]);
  }

  function removePhoto(photoId: string) {
    photos.filter(({ id }) => id === photoId).forEach(({ uri }) => void files.remove(uri));
    setPhotos((current) => current.filter(({ id }) => id !== photoId));
  }

  async function submitMessage() {
    // Cleared first, so that a second tap has nothing to send.
    setChatDraft(conversationKey, '');
    setPhotos([]);
    try {
      await onSend({ body: text.trim(), photos });
    } catch {
      setChatDraft(conversationKey, text);
      setPhotos(photos);
      showToast('We couldn’t save your message. Free up some space and try again.', 'danger');
    }
  }

  const removeUnsentPhotos = useEffectEvent(() => photos.forEach(({ uri }) => void files.remove(uri)));
  useEffect(() => () => removeUnsentPhotos(), []);

  return (
    <Stack gap="md">
      {photos.length > 0 && <PhotoStrip photos={photos} onRemove={removePhoto} />}
      <Row gap="sm" align="flex-end">
        <IconButton
          icon="camera-outline"
          label="Add a photo"
          disabled={photos.length >= MAX_PHOTO_COUNT}
          onPress={addPhotos}
        />
        <TextInput
          aria-label="Message"
          placeholder="Message"
          multiline
          value={text}
          maxLength={MAX_MESSAGE_LENGTH}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onChangeText={(changedText) => setChatDraft(conversationKey, changedText)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, text === '' && emptyStyle, isFocused && styles.focusedInput]}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="accent"
          disabled={text.trim() === '' && photos.length === 0}
          onPress={submitMessage}
        />
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 3 * MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.input,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focusedInput: { borderColor: colors.accent },
}));
