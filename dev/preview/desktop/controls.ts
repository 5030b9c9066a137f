import axios from 'axios';
import { FAULTS } from '../../api-server/faults';
import { SIGN_IN_CODE } from '../../api-server/features/customer/authRoutes';
import type { PreviewFakes } from '../fakes';

export interface SignInCode {
  code: string;
  email: string;
}

export interface Controls {
  faultLabels: string[];
  getFaults(): Promise<string[]>;
  setFaults(labels: string[]): Promise<void>;
  getSignInCode(): Promise<SignInCode>;
}

interface EmulatorFailure {
  operation: string;
  kind: string;
}

interface EmulatorFaults {
  apiLatencyMs: number;
  failures: EmulatorFailure[];
}

const SLOW_API_LABEL = 'API answers after 2 seconds';
const EMULATOR_FAILURES: Record<string, EmulatorFailure> = {
  'AI service is down': { operation: 'ai', kind: 'server_error' },
  'Mail provider is down': { operation: 'mail', kind: 'server_error' },
  'Sending is refused': { operation: 'mail.send', kind: 'rejected' },
  'Sending times out after delivery': { operation: 'mail.send', kind: 'timeout_after_commit' },
  'Calendar changes are refused': { operation: 'calendar.write', kind: 'rejected' },
};

const controlApi = axios.create({ baseURL: `${import.meta.env.EMULATORS_URL}/control` });

export function getAppFakes(): PreviewFakes {
  return window.frames[0].fakes;
}

export const emulatorControls: Controls = {
  faultLabels: [SLOW_API_LABEL, ...Object.keys(EMULATOR_FAILURES)],
  getSignInCode: async () => (await controlApi.get<SignInCode>('/sign-in-code')).data,
  async getFaults() {
    const { apiLatencyMs, failures } = (await controlApi.get<EmulatorFaults>('/faults')).data;
    const labels = Object.entries(EMULATOR_FAILURES)
      .filter(([, { operation, kind }]) =>
        failures.some(failure => failure.operation === operation && failure.kind === kind),
      )
      .map(([label]) => label);
    return apiLatencyMs > 0 ? [SLOW_API_LABEL, ...labels] : labels;
  },
  async setFaults(labels) {
    await controlApi.put('/faults', {
      apiLatencyMs: labels.includes(SLOW_API_LABEL) ? 2000 : 0,
      failures: labels.flatMap(label => EMULATOR_FAILURES[label] ?? []),
    });
  },
};

export const inMemoryControls: Controls = {
  faultLabels: FAULTS.map(fault => fault.label),
  getSignInCode: async () => ({ code: SIGN_IN_CODE, email: 'any address' }),
  getFaults: async () => [],
  async setFaults(labels) {
    const faults = FAULTS.filter(fault => labels.includes(fault.label));
    getAppFakes().apiServer?.setFaults(faults.map(fault => fault.name));
  },
};
