import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Screen, Sheet, StackHeader, Text, VirtualListCard } from '../components/ui';
import licenses from '../constants/licenses.json';

interface Props {
  onBack: () => void;
}

export default function LicensesScreen({ onBack }: Props) {
  const { t } = useTranslation();
  const [openLicense, setOpenLicense] = useState<(typeof licenses)[number] | null>(null);

  return (
    <Screen
      header={<StackHeader title={t('settings.about.licenses')} onBack={onBack} />}
      isScrollable={false}
    >
      <VirtualListCard
        items={licenses}
        getKey={license => license.name}
        renderRow={license => (
          <ListRow
            title={license.name}
            detail={license.type}
            onPress={() => setOpenLicense(license)}
          />
        )}
      />
      {openLicense && (
        <Sheet title={openLicense.name} onClose={() => setOpenLicense(null)}>
          <Text selectable variant="detail" color="labelSecondary">
            {openLicense.paragraphs.join('\n\n')}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
