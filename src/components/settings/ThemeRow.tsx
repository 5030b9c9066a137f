import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Theme } from '../../api/generated';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useCurrentUser } from '../../store/currentUser';
import { ChoiceSheet, ListRow } from '../ui';

const THEMES: Theme[] = ['system', 'light', 'dark'];

export default function ThemeRow() {
  const { t } = useTranslation();
  const { theme } = useCurrentUser();
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={SunMoon}
        title={t('settings.theme.title')}
        value={t(`settings.theme.${theme}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={t('settings.theme.title')}
          options={THEMES.map(value => ({ value, label: t(`settings.theme.${value}`) }))}
          value={theme}
          onChange={value => updateSettings({ theme: value })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
