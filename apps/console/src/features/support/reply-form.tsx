import { replyToThread, type PhotoResponse } from '@longbed/api-client';
import { MAX_PHOTO_COUNT } from '@longbed/shared';
import { useMutation } from '@tanstack/react-query';
import type { ClipboardEvent } from 'react';
import { IoClose, IoImageOutline } from 'react-icons/io5';

import { InvalidFileError } from '@/api/errors';
import { uploadMessagePhoto } from '@/api/upload-message-photo';
import { Button, ErrorBanner, FileButton, Row, TextArea } from '@/components';

import styles from './support.module.css';
import { MAX_MESSAGE_LENGTH } from './thread-labels';
import { useReplyDraft, type ReplyDraft } from './use-reply-draft';

type AttachmentListProps = { photos: PhotoResponse[]; isLocked: boolean; onRemove: (photoId: string) => void };

function AttachmentList({ photos, isLocked, onRemove }: AttachmentListProps) {
  return (
    <ul className={styles.attachments} aria-label="Photos to send">
      {photos.map(({ id, url }, index) => (
        <li key={id}>
          <img src={url} alt={`Photo ${index + 1}`} />
          <button
            type="button"
            aria-label={`Remove photo ${index + 1}`}
            disabled={isLocked}
            onClick={() => onRemove(id)}
          >
            <IoClose size={16} />
          </button>
        </li>
      ))}
    </ul>
  );
}

export function ReplyForm({ threadId }: { threadId: string }) {
  const { draft, setBody, addPhoto, removePhoto, clearDraft } = useReplyDraft(threadId);
  const upload = useMutation({
    mutationFn: async (files: File[]) => {
      if (draft.photos.length + files.length > MAX_PHOTO_COUNT) {
        throw new InvalidFileError(`A reply can have up to ${MAX_PHOTO_COUNT} photos.`);
      }
      for (const file of files) addPhoto(await uploadMessagePhoto(file));
    },
  });
  const reply = useMutation({
    mutationFn: ({ id, body, photos }: ReplyDraft) =>
      replyToThread({ path: { thread_id: threadId }, body: { id, body, photoIds: photos.map((photo) => photo.id) } }),
    onMutate: upload.reset,
    onSuccess: clearDraft,
  });
  const canSend = (draft.body.trim() !== '' || draft.photos.length > 0) && !upload.isPending;

  function sendDraft(): void {
    if (canSend && !reply.isPending) reply.mutate(draft);
  }

  function attachPastedPhotos({ clipboardData }: ClipboardEvent): void {
    // Copied text can come with a picture of itself.
    const isPhotoPaste = clipboardData.files.length > 0 && !clipboardData.types.includes('text/plain');
    if (isPhotoPaste && !upload.isPending && !reply.isPending) upload.mutate([...clipboardData.files]);
  }

  return (
    <div className={styles.replyForm}>
      <ErrorBanner error={upload.error ?? reply.error} />
      {draft.photos.length > 0 && (
        <AttachmentList photos={draft.photos} isLocked={reply.isPending} onRemove={removePhoto} />
      )}
      <TextArea
        label="Reply"
        isLabelHidden
        placeholder="Write a reply. Ctrl or ⌘ + Enter sends it."
        maxLength={MAX_MESSAGE_LENGTH}
        readOnly={reply.isPending}
        value={draft.body}
        onChange={({ target }) => setBody(target.value)}
        onPaste={attachPastedPhotos}
        onKeyDown={(event) => event.key === 'Enter' && (event.metaKey || event.ctrlKey) && sendDraft()}
      />
      <Row isSpread>
        <FileButton
          icon={IoImageOutline}
          inputLabel="Photo files"
          accept="image/*"
          multiple
          disabled={reply.isPending}
          isLoading={upload.isPending}
          onChoose={upload.mutate}
        >
          Add photos
        </FileButton>
        <Button variant="primary" disabled={!canSend} isLoading={reply.isPending} onClick={sendDraft}>
          Send reply
        </Button>
      </Row>
    </div>
  );
}
