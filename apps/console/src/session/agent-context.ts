import type { UserResponse } from '@longbed/api-client';
import { createContext, use } from 'react';

export const AgentContext = createContext<UserResponse | null>(null);

export function useAgent(): UserResponse {
  const agent = use(AgentContext);
  if (!agent) throw new Error('useAgent was called outside AgentContext');
  return agent;
}
