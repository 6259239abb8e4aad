import { sendJobMessage, sendSupportMessage } from '@longbed/api-client';

import type { EntryHandler } from '@/features/offline-queue/entry';
import type { LocalPhoto } from '@/features/photos/local-photo';
import { uploadLocalPhoto } from '@/features/photos/upload-photo';

import { storeMessage, type Conversation } from './message-cache';

export type OutgoingMessage = Conversation & {
  /** Whom a job message was written to. The server refuses to deliver it to a replacement driver. */
  recipientId?: string;
  body: string;
  photos: LocalPhoto[];
  createdAt: string;
};

export const chatMessageHandler: EntryHandler<OutgoingMessage> = {
  async send({ id, payload }, { files }) {
    for (const photo of payload.photos) {
      await uploadLocalPhoto(photo, { files, purpose: 'message' });
    }
    const body = { id, body: payload.body, photoIds: payload.photos.map((photo) => photo.id) };
    const { data: message } = await (payload.channel === 'job'
      ? sendJobMessage({ path: { job_id: payload.channelId }, body: { ...body, recipientId: payload.recipientId } })
      : sendSupportMessage({ path: { thread_id: payload.channelId }, body }));
    await storeMessage(payload, message);
  },

  async release({ payload }, { files }) {
    await Promise.all(payload.photos.map(({ uri }) => files.remove(uri)));
  },
};
