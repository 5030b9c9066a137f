import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EMAIL_INPUT_PROPS } from '../../constants/emailInput';
import { useSendInvitation } from '../../hooks/useSendInvitation';
import { emailAddressSchema } from '../../utils/emailAddress';
import { IconButton, ListRow, TextFormSheet } from '../ui';

interface Props {
  variant: 'icon' | 'row';
}

export default function InviteButton({ variant }: Props) {
  const { t } = useTranslation();
  const sendInvitation = useSendInvitation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('team.invite.title');

  return (
    <>
      {variant === 'icon' ? (
        <IconButton icon={UserPlus} label={title} onPress={() => setIsSheetOpen(true)} />
      ) : (
        <ListRow
          icon={UserPlus}
          title={t('team.invite.first')}
          detail={t('team.invite.firstDetail')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <TextFormSheet
          {...EMAIL_INPUT_PROPS}
          title={title}
          label={t('team.invite.label')}
          hint={t('team.invite.hint')}
          submitLabel={t('team.invite.submit')}
          schema={emailAddressSchema}
          onSubmit={sendInvitation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
