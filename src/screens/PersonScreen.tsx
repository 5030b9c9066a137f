import { useTranslation } from 'react-i18next';
import { useGetPersonQuery, type Participant } from '../api/generated';
import PersonCommitments from '../components/memory/PersonCommitments';
import PersonFacts from '../components/memory/PersonFacts';
import PersonHeader, { PERSON_AVATAR_SIZE } from '../components/memory/PersonHeader';
import PersonRules from '../components/memory/PersonRules';
import PersonThreads from '../components/memory/PersonThreads';
import {
  Column,
  QueryView,
  Screen,
  Section,
  SkeletonRows,
  SkeletonShape,
  StackHeader,
} from '../components/ui';

const SKELETON = (
  <>
    <Column $gap="lg" $align="center">
      <SkeletonShape width={PERSON_AVATAR_SIZE} height={PERSON_AVATAR_SIZE} />
      <SkeletonShape width={140} height={20} />
      <SkeletonShape width={240} height={40} />
    </Column>
    <SkeletonRows rowCount={3} />
    <SkeletonRows rowCount={2} />
  </>
);

interface Props {
  address: string;
  onBack: () => void;
  onWrite: (person: Participant) => void;
  onFindTime: (person: Participant) => void;
  onOpenThread: (threadId: string) => void;
  onOpenProposal: (date: string, proposalId: string) => void;
}

export default function PersonScreen({
  address,
  onBack,
  onWrite,
  onFindTime,
  onOpenThread,
  onOpenProposal,
}: Props) {
  const { t } = useTranslation();
  const query = useGetPersonQuery({ address });

  return (
    <Screen header={<StackHeader onBack={onBack} />} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={SKELETON}>
        {person => (
          <>
            <PersonHeader
              person={{ name: person.name, address: person.address }}
              onWrite={onWrite}
              onFindTime={onFindTime}
            />
            <PersonRules person={person} />
            <PersonCommitments
              person={person}
              onOpenThread={onOpenThread}
              onOpenProposal={onOpenProposal}
            />
            <Section title={t('memory.person.facts')}>
              <PersonFacts person={person} onOpenThread={onOpenThread} />
            </Section>
            <Section title={t('memory.person.threads')}>
              <PersonThreads person={person} onOpenThread={onOpenThread} />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
