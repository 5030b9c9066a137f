import { createRoot } from 'react-dom/client';
import ControlPanel from './ControlPanel';
import { emulatorControls, inMemoryControls } from './controls';
import './desktop.css';

/** The app runs in a phone-sized iframe, which gives it a phone's window size and modals. */
export function renderDesktop(container: HTMLElement): void {
  createRoot(container).render(
    <main className="desktop">
      <iframe className="phone" title="Dayfold" src={window.location.href} />
      <ControlPanel
        controls={import.meta.env.MODE === 'in-memory' ? inMemoryControls : emulatorControls}
      />
    </main>,
  );
}
