import { useState } from 'react';
import { ChoiceSheet, ListRow, type IconComponent } from '../ui';

interface Props {
  icon: IconComponent;
  title: string;
  value: number;
  options: number[];
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

export default function NumberSetting({
  icon,
  title,
  value,
  options,
  formatValue,
  onChange,
}: Props) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={formatValue(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={title}
          options={options.map(option => ({ value: option, label: formatValue(option) }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
