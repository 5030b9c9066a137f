import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAddStyleSampleMutation,
  useGetStyleProfileQuery,
  type StyleProfileResponse,
} from '../api/generated';
import SampleCard from '../components/settings/SampleCard';
import StyleProfileCard from '../components/settings/StyleProfileCard';
import {
  DeferredRows,
  EmptyState,
  IconButton,
  QueryView,
  Screen,
  Section,
  StackHeader,
  TextFormSheet,
} from '../components/ui';
import { buildTextSchema } from '../utils/textSchema';

const sampleSchema = buildTextSchema({ minLength: 20, maxLength: 2_000 });

interface Props {
  onBack: () => void;
}

export default function WritingSamplesScreen({ onBack }: Props) {
  const { t } = useTranslation();
  const query = useGetStyleProfileQuery();
  const [addSample] = useAddStyleSampleMutation();
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: t('settings.samples.add'), onPress: () => setIsAdding(true) };

  function renderProfile(profile: StyleProfileResponse) {
    if (profile.samples.length === 0) {
      return (
        <EmptyState
          icon={PenLine}
          title={t('settings.samples.emptyTitle')}
          message={t('settings.samples.emptyMessage', { count: profile.minSampleCount })}
          action={addAction}
        />
      );
    }
    return (
      <>
        <StyleProfileCard profile={profile} />
        <Section
          title={t('settings.samples.list', {
            count: profile.sampleCount,
            max: profile.maxSampleCount,
          })}
          footnote={t('settings.samples.footnote')}
        >
          <DeferredRows>
            {profile.samples.map(sample => (
              <SampleCard key={sample.id} sample={sample} />
            ))}
          </DeferredRows>
        </Section>
      </>
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t('settings.samples.title')}
          onBack={onBack}
          actions={<IconButton icon={Plus} {...addAction} />}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{renderProfile}</QueryView>
      {isAdding && (
        <TextFormSheet
          title={t('settings.samples.add')}
          label={t('settings.samples.label')}
          hint={t('settings.samples.hint')}
          submitLabel={t('settings.samples.submit')}
          multiline
          numberOfLines={8}
          schema={sampleSchema}
          onSubmit={text => addSample({ addStyleSampleRequest: { text } }).unwrap()}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
