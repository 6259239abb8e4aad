import '@fontsource/jetbrains-mono/latin-400.css';
import './theme/base.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { IconContext } from 'react-icons';
import { RouterProvider } from 'react-router/dom';
import { Toaster } from 'sonner';

import { configureApiClient } from './api/client';
import { queryClient } from './api/query-client';
import { router } from './router';
import { followOtherTabs } from './session/session-store';
import { defineColorVariables } from './theme/color-variables';

const ICON_DEFAULTS = { size: '18', attr: { 'aria-hidden': true } };
const TOAST_STYLE = {
  background: 'var(--card)',
  borderColor: 'var(--border-strong)',
  color: 'var(--text)',
  font: '14px Inter, sans-serif',
};

defineColorVariables();
configureApiClient();
followOtherTabs();

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <IconContext value={ICON_DEFAULTS}>
        <RouterProvider router={router} />
        <Toaster position="top-center" toastOptions={{ style: TOAST_STYLE }} />
      </IconContext>
    </QueryClientProvider>
  </StrictMode>,
);
