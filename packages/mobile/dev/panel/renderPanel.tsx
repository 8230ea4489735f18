// Renders the dev panel around the phone frame.
import './panel.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';

import { Panel } from './Panel';

export function renderPanel(rootElement: HTMLElement): void {
  document.documentElement.lang = 'en';
  createRoot(rootElement).render(
    <QueryClientProvider client={new QueryClient()}>
      <Panel />
    </QueryClientProvider>,
  );
}
