import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import type { Participant } from '../../api/generated';
import { getDisplayName } from '../../utils/participant';
import { Avatar, Button, Column, Row, Text } from '../ui';

export const PERSON_AVATAR_SIZE = 72;

interface Props {
  person: Participant;
  onWrite: (person: Participant) => void;
  onFindTime: (person: Participant) => void;
}

export default function PersonHeader({ person, onWrite, onFindTime }: Props) {
  const { t } = useTranslation();

  return (
    <Column $gap="md">
      <Row $justify="center">
        <Avatar name={getDisplayName(person)} size={PERSON_AVATAR_SIZE} />
      </Row>
      <Column>
        <Text role="heading" variant="heading" align="center">
          {getDisplayName(person)}
        </Text>
        {person.name ? (
          <Text variant="detail" color="labelSecondary" align="center" selectable>
            {person.address}
          </Text>
        ) : null}
      </Column>
      <Row $gap="sm" $justify="center" $wrap>
        <Button
          label={t('memory.person.write')}
          icon={SquarePen}
          variant="card"
          onPress={() => onWrite(person)}
        />
        <Button
          label={t('memory.person.findTime')}
          icon={CalendarPlus}
          variant="card"
          onPress={() => onFindTime(person)}
        />
      </Row>
    </Column>
  );
}
