import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDisconnectAccountMutation,
  useRenameAccountMutation,
  type AccountResponse,
} from '../../api/generated';
import { useToast } from '../../hooks/useToast';
import { buildTextSchema } from '../../utils/textSchema';
import { AsyncConfirmDialog, Button, Row, TextFormSheet } from '../ui';

const labelSchema = buildTextSchema({ maxLength: 24 });

interface Props {
  account: AccountResponse;
}

export default function AccountActions({ account }: Props) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [renameAccount] = useRenameAccountMutation();
  const [disconnectAccount] = useDisconnectAccountMutation();
  const [overlay, setOverlay] = useState<'rename' | 'disconnect' | null>(null);
  const { id: accountId, address, label } = account;

  async function handleDisconnect() {
    await disconnectAccount({ accountId }).unwrap();
    showToast({ message: t('settings.accounts.disconnected', { label }) });
  }

  return (
    <>
      <Row $gap="sm" $wrap>
        <Button
          label={t('settings.accounts.rename')}
          accessibilityLabel={`${t('settings.accounts.rename')} ${label}`}
          variant="neutral"
          size="small"
          fillsRow
          onPress={() => setOverlay('rename')}
        />
        <Button
          label={t('settings.accounts.disconnect')}
          accessibilityLabel={`${t('settings.accounts.disconnect')} ${label}`}
          variant="destructive"
          size="small"
          fillsRow
          onPress={() => setOverlay('disconnect')}
        />
      </Row>
      {overlay === 'rename' && (
        <TextFormSheet
          title={t('settings.accounts.renameTitle')}
          label={t('settings.accounts.label')}
          hint={t('settings.accounts.labelHint')}
          defaultValue={label}
          schema={labelSchema}
          onSubmit={text =>
            renameAccount({ accountId, renameAccountRequest: { label: text } }).unwrap()
          }
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'disconnect' && (
        <AsyncConfirmDialog
          title={t('settings.accounts.disconnectTitle', { label })}
          message={t('settings.accounts.disconnectMessage', { address })}
          confirmLabel={t('settings.accounts.disconnect')}
          isDestructive
          onConfirm={handleDisconnect}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}
