import ChoiceRow from './ChoiceRow';
import ListCard from './ListCard';
import Sheet from './Sheet';

interface Props<Value> {
  title: string;
  options: { value: Value; label: string; detail?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Also called when an option is chosen, before `onChange`. */
  onClose: () => void;
}

export default function ChoiceSheet<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>) {
  function handleSelect(selectedValue: Value) {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet title={title} onClose={onClose} isPadded={false}>
      <ListCard>
        {options.map(option => (
          <ChoiceRow
            key={option.value}
            title={option.label}
            detail={option.detail}
            isSelected={option.value === value}
            onPress={() => handleSelect(option.value)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
