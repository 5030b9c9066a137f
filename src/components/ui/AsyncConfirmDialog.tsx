import { useState } from 'react';
import { getErrorMessage, isTierLimitError } from '../../api/errors';
import ConfirmDialog from './ConfirmDialog';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => Promise<unknown>;
  /** Called on cancellation, and after `onConfirm` has resolved. */
  onClose: () => void;
}

/** A `ConfirmDialog` that stays open while its action runs, and shows why it failed. */
export default function AsyncConfirmDialog({ onConfirm, onClose, ...dialogProps }: Props) {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function handleConfirm() {
    setIsBusy(true);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorMessage(isTierLimitError(error) ? undefined : getErrorMessage(error));
      setIsBusy(false);
    }
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isBusy={isBusy}
      error={errorMessage}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
