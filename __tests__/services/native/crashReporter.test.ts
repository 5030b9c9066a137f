import Bugsnag from '@bugsnag/react-native';
import NativeBuildSettings from '../../../specs/NativeBuildSettings';
import { startCrashReporter } from '../../../src/services/native/crashReporter';

jest.mock('@bugsnag/react-native', () => ({
  notify: jest.fn(),
  setUser: jest.fn(),
  start: jest.fn(),
}));
jest.mock('../../../specs/NativeBuildSettings', () => ({ isCrashReportingEnabled: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(NativeBuildSettings.isCrashReportingEnabled).mockReturnValue(true);
});

it('does not use Bugsnag in a build without an API key', () => {
  jest.mocked(NativeBuildSettings.isCrashReportingEnabled).mockReturnValue(false);

  startCrashReporter().reportError(new Error('failure'));

  expect(Bugsnag.start).not.toHaveBeenCalled();
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

it('identifies the user by ID only', () => {
  startCrashReporter().setUserId('user-1');

  expect(Bugsnag.setUser).toHaveBeenCalledWith('user-1');
});

it('redacts the messages of an error and of its cause', () => {
  const event = { errors: [{ errorMessage: 'Re: salary' }, { errorMessage: 'ada@example.com' }] };
  startCrashReporter();
  const [{ onError }] = (Bugsnag.start as jest.Mock).mock.lastCall;

  onError(event);

  expect(event.errors).toEqual([{ errorMessage: '[REDACTED]' }, { errorMessage: '[REDACTED]' }]);
});

it('reports an Error itself, to keep its stack trace', () => {
  const error = new TypeError('failure');

  startCrashReporter().reportError(error);

  expect(jest.mocked(Bugsnag.notify).mock.lastCall?.[0]).toBe(error);
});

it('withholds a thrown value that is not an Error', () => {
  startCrashReporter().reportError({ text: 'Re: salary' });

  expect(Bugsnag.notify).toHaveBeenCalledWith(new Error('[REDACTED]'));
});
