import styled from 'styled-components/native';
import { useSuggestRecipientsQuery, type Participant } from '../../api/generated';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getColor, radius } from '../../theme';
import { getDisplayName } from '../../utils/participant';
import { Avatar, ListCard, ListRow } from '../ui';

const DEBOUNCE_DELAY_MS = 120;
const MAX_SUGGESTION_COUNT = 4;

interface Props {
  query: string;
  excludedParticipants: Participant[];
  onSelect: (participant: Participant) => void;
}

export default function ParticipantSuggestions({ query, excludedParticipants, onSelect }: Props) {
  const { data = [], isError } = useSuggestRecipientsQuery({
    q: useDebouncedValue(query, DEBOUNCE_DELAY_MS),
  });
  const excludedAddresses = new Set(excludedParticipants.map(({ address }) => address));
  const suggestions = data.filter(({ address }) => !excludedAddresses.has(address));

  if (isError || suggestions.length === 0) {
    return null;
  }
  return (
    <Outline>
      <ListCard>
        {suggestions.slice(0, MAX_SUGGESTION_COUNT).map(participant => (
          <ListRow
            key={participant.address}
            leading={<Avatar name={getDisplayName(participant)} size={32} />}
            title={getDisplayName(participant)}
            detail={participant.name ? participant.address : undefined}
            indicator={null}
            onPress={() => onSelect(participant)}
          />
        ))}
      </ListCard>
    </Outline>
  );
}

const Outline = styled.View`
  border: 1px solid ${getColor('separator')};
  border-radius: ${radius.card}px;
`;
