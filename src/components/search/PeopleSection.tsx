import { ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import type { Participant } from '../../api/generated';
import { getColor, radius, spacing } from '../../theme';
import { getDisplayName } from '../../utils/participant';
import { Avatar, Section, Text, Touchable } from '../ui';

interface Props {
  title: string;
  people: Participant[];
  onOpenPerson: (address: string) => void;
}

/** One line high for any number of people, so that the results below stay in position. */
export default function PeopleSection({ title, people, onOpenPerson }: Props) {
  if (people.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {people.map(person => (
          <PersonCard key={person.address} onPress={() => onOpenPerson(person.address)}>
            <Avatar name={getDisplayName(person)} size={36} />
            <Labels>
              <Text weight="semibold" numberOfLines={1}>
                {getDisplayName(person)}
              </Text>
              {person.name ? (
                <Text variant="detail" color="labelSecondary" numberOfLines={1}>
                  {person.address}
                </Text>
              ) : null}
            </Labels>
          </PersonCard>
        ))}
      </ScrollView>
    </Section>
  );
}

const PersonCard = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  padding: 10px ${spacing.lg}px 10px ${spacing.md}px;
  border-radius: ${radius.card}px;
  background-color: ${getColor('card')};
`;

const Labels = styled.View`
  max-width: 200px;
`;

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
