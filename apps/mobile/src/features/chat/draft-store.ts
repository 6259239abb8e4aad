import { create } from 'zustand';

/** Unsent text by conversation key, so that leaving a chat loses nothing. */
export const useChatDrafts = create<Record<string, string | undefined>>(() => ({}));

export function setChatDraft(conversationKey: string, text: string): void {
  useChatDrafts.setState({ [conversationKey]: text });
}

export function clearChatDrafts(): void {
  useChatDrafts.setState({}, true);
}
