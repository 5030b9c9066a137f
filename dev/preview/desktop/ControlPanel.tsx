import { useEffect, useState } from 'react';
import { getAppFakes, type Controls, type SignInCode } from './controls';

const POLL_INTERVAL_MS = 1_500;
const PURCHASE_OUTCOMES = ['success', 'cancelled', 'pending', 'failed'] as const;

interface Props {
  controls: Controls;
}

export default function ControlPanel({ controls }: Props) {
  const [signInCode, setSignInCode] = useState<SignInCode | null>(null);
  const [activeFaults, setActiveFaults] = useState<string[]>([]);

  useEffect(() => {
    const timer = setInterval(
      () => controls.getSignInCode().then(setSignInCode, () => setSignInCode(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [controls]);

  // The emulators keep their faults when the page reloads, and have none while they start.
  useEffect(() => {
    controls.getFaults().then(setActiveFaults, () => setActiveFaults([]));
  }, [controls]);

  async function handleFaultChange(label: string, isActive: boolean) {
    const faults = isActive
      ? [...activeFaults, label]
      : activeFaults.filter(other => other !== label);
    setActiveFaults(faults);
    await controls.setFaults(faults);
  }

  function handleOutcomeChange(index: number) {
    getAppFakes().billing.outcome = PURCHASE_OUTCOMES[index];
  }

  return (
    <aside className="control-panel">
      <section>
        <h2>Latest sign-in code</h2>
        {signInCode && <output>{signInCode.code}</output>}
        <p>{signInCode ? `For ${signInCode.email}` : 'Ask for a code in the app.'}</p>
      </section>
      <section>
        <h2>Faults</h2>
        {controls.faultLabels.map(label => (
          <label key={label}>
            <input
              type="checkbox"
              checked={activeFaults.includes(label)}
              onChange={event => handleFaultChange(label, event.target.checked)}
            />
            {label}
          </label>
        ))}
      </section>
      <section>
        <h2>Purchase outcome</h2>
        <select
          aria-label="Purchase outcome"
          onChange={event => handleOutcomeChange(event.target.selectedIndex)}
        >
          {PURCHASE_OUTCOMES.map(outcome => (
            <option key={outcome}>{outcome}</option>
          ))}
        </select>
      </section>
    </aside>
  );
}
