import { createRoot } from 'react-dom/client';
import App from '../../App';
import { createApiServer } from '../api-server/server';
import { createFakeBilling } from '../fakes/billing';
import { createFakePush } from '../fakes/push';
import { browserServices } from './browserServices';

export function renderApp(container: HTMLElement): void {
  const billing = createFakeBilling();
  const push = createFakePush();
  const apiServer = import.meta.env.MODE === 'in-memory' ? createApiServer() : undefined;
  const services = { ...browserServices, ...apiServer?.transport, billing, push };

  window.fakes = { billing, push, apiServer };
  document.body.classList.toggle('framed', window.parent !== window);
  createRoot(container).render(<App services={services} />);
}
