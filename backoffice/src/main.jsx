import '@fontsource-variable/inter';
import '@mantine/core/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './theme/base.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { BackOffice } from './BackOffice';

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <BackOffice />
  </StrictMode>,
);
