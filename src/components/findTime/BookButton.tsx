import { useTranslation } from 'react-i18next';
import type { Participant, ProposalType } from '../../api/generated';
import { getFirstName } from '../../utils/participant';
import { Button } from '../ui';

interface Props {
  type: ProposalType;
  /** The people whom the booking notifies. */
  guests: Participant[];
  isDisabled: boolean;
  onPress: () => void;
}

export default function BookButton({ type, guests, isDisabled, onPress }: Props) {
  const { t } = useTranslation();
  const label =
    type === 'protect' || guests.length === 0
      ? t(`day.findTime.submit.${type}`)
      : t(`day.findTime.submitAndNotify.${type}`, {
          count: guests.length,
          name: getFirstName(guests[0]),
        });

  return <Button label={label} size="large" isDisabled={isDisabled} onPress={onPress} />;
}
