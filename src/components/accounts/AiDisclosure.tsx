import Hand from 'lucide-react-native/icons/hand';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { spacing } from '../../theme';
import { Column, IconNote, TextButton } from '../ui';
import AiDetailsSheet from './AiDetailsSheet';

/** What the user consents to by connecting an account. */
export default function AiDisclosure() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Container $gap="md">
      <IconNote icon={Hand} text={t('onboarding.connect.approvalPromise')} />
      <IconNote
        icon={ShieldCheck}
        text={t('onboarding.connect.aiDisclosure')}
        trailing={
          <TextButton
            label={t('onboarding.connect.details')}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <IconNote icon={Trash2} text={t('onboarding.connect.deletionPromise')} />
      {isSheetOpen && <AiDetailsSheet onClose={() => setIsSheetOpen(false)} />}
    </Container>
  );
}

const Container = styled(Column)`
  padding: ${spacing.md}px ${spacing.sm}px;
`;
