import { zSendMessageRequest } from '@longbed/api-client';
import { MAX_PHOTO_COUNT } from '@longbed/shared';
import { useState } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { Chip, ChipRow, IconButton, Row, showToast, Stack } from '@/components';
import { useDevice } from '@/device';
import { PhotoStrip } from '@/features/photos/components/photo-strip';
import { usePhotoPicker } from '@/features/photos/hooks/use-photo-picker';
import { createStyles, fonts, MAX_FONT_SCALE, MIN_TARGET_SIZE, spacing, useTheme } from '@/theme';

import type { MessageContent } from '../draft-store';
import { useChatDraftStore } from '../hooks/use-chat-draft-store';

export const MAX_MESSAGE_LENGTH = zSendMessageRequest.shape.body.maxLength ?? undefined;

const LINE_HEIGHT = 20;

/** The height of the input with one line of text, at the system's text size. */
function useSingleLineHeight(): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return MIN_TARGET_SIZE + Math.ceil(LINE_HEIGHT * (fontScale - 1));
}

function showSaveError(): void {
  showToast('We couldn’t save your message. Free up some space and try again.', 'danger');
}

function isBlank({ body, photos }: MessageContent): boolean {
  return body.trim() === '' && photos.length === 0;
}

type ComposerProps = {
  conversationKey: string;
  /** Offered while the draft is blank. */
  quickReplies: readonly string[];
  onSend: (content: MessageContent) => Promise<void>;
};

export function Composer({ conversationKey, quickReplies, onSend }: ComposerProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { files } = useDevice();
  const pickPhotos = usePhotoPicker();
  const draftStore = useChatDraftStore();
  const { body, photos } = useStore(draftStore, () => draftStore.getDraft(conversationKey));
  const isDraftBlank = isBlank({ body, photos });
  const [isFocused, setIsFocused] = useState(false);
  // iOS keeps a multiline input at its last height after the text is cleared.
  const emptyStyle = { height: useSingleLineHeight() };

  async function addPhotos() {
    const pickedPhotos = await pickPhotos({ title: 'Send a photo', maxCount: MAX_PHOTO_COUNT - photos.length });
    draftStore.updateDraft(conversationKey, { photos: [...photos, ...pickedPhotos] });
  }

  function removePhoto(photoId: string) {
    photos.filter(({ id }) => id === photoId).forEach(({ uri }) => void files.remove(uri));
    draftStore.updateDraft(conversationKey, { photos: photos.filter(({ id }) => id !== photoId) });
  }

  async function submitMessage() {
    // Taken first, so that a second tap has nothing to send.
    const draft = draftStore.takeDraft(conversationKey);
    if (isBlank(draft)) return;
    try {
      await onSend({ ...draft, body: draft.body.trim() });
    } catch {
      draftStore.updateDraft(conversationKey, draft);
      showSaveError();
    }
  }

  return (
    <Stack gap="sm">
      {isDraftBlank && quickReplies.length > 0 && (
        <ChipRow>
          {quickReplies.map((reply) => (
            <Chip key={reply} label={reply} onPress={() => onSend({ body: reply, photos: [] }).catch(showSaveError)} />
          ))}
        </ChipRow>
      )}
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
          value={body}
          maxLength={MAX_MESSAGE_LENGTH}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onChangeText={(text) => draftStore.updateDraft(conversationKey, { body: text })}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, body === '' && emptyStyle, isFocused && styles.focusedInput]}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant={isDraftBlank ? 'filled' : 'accent'}
          disabled={isDraftBlank}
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
