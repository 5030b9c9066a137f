import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { ActionTotal } from '../../api/generated';
import { spacing } from '../../theme';
import { Sheet, Text, TextButton } from '../ui';
import ActionRates from './ActionRates';

interface Props {
  totals: ActionTotal[];
}

/** Opens the formula behind the time saved. */
export default function EstimateLink({ totals }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <TextButton label={t('insights.estimate.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={t('insights.estimate.title')}
          isPadded={false}
          onClose={() => setIsOpen(false)}
        >
          <Paragraph color="labelSecondary">{t('insights.estimate.introduction')}</Paragraph>
          <ActionRates totals={totals} />
          <Paragraph variant="detail" color="labelSecondary">
            {t('insights.estimate.footnote')}
          </Paragraph>
        </Sheet>
      )}
    </>
  );
}

const Paragraph = styled(Text)`
  margin: 0 ${spacing.lg}px;
`;
