import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { ListRow, TextFormSheet, type IconComponent } from '../ui';

const MAX_TEXT_LENGTH = 500;
const optionalTextSchema = v.pipe(v.string(), v.trim());

interface Props {
  icon: IconComponent;
  translationKey: 'agents.triage.priorities' | 'agents.drafting.signature';
  value: string;
  onSubmit: (value: string) => Promise<unknown>;
}

export default function TextSetting({ icon, translationKey, value, onSubmit }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`${translationKey}.title`);

  return (
    <>
      <ListRow
        variant="setting"
        icon={icon}
        title={title}
        detail={value || t(`${translationKey}.empty`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TextFormSheet
          title={title}
          label={t(`${translationKey}.label`)}
          placeholder={t(`${translationKey}.placeholder`)}
          hint={t(`${translationKey}.hint`)}
          maxLength={MAX_TEXT_LENGTH}
          multiline
          defaultValue={value}
          schema={optionalTextSchema}
          onSubmit={onSubmit}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
