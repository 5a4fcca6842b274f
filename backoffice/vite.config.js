import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const target = process.env.API_URL;

export default defineConfig({
  base: '/backoffice/',
  plugins: [react()],
  // The API serves the build, so the page calls its own origin.
  server: { proxy: { '/staff': { target }, '/socket.io': { target, ws: true } } },
  build: { chunkSizeWarningLimit: 1200 },
});
