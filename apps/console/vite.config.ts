import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  build: {
    // The tracking page is its own entry, so that a phone loads none of the console.
    rolldownOptions: { input: ['index.html', 'track/index.html'] },
    // MapLibre is one module of about 1 MB. Only the pages with a map load it.
    chunkSizeWarningLimit: 1200,
  },
});
