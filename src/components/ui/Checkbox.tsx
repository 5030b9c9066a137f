import { getHitSlop } from '../../theme';
import RadioMark, { RADIO_MARK_SIZE } from './RadioMark';
import Touchable from './Touchable';

interface Props {
  /** Read by screen readers. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export default function Checkbox({ label, isChecked, onChange }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      hitSlop={getHitSlop(RADIO_MARK_SIZE)}
      onPress={() => onChange(!isChecked)}
    >
      <RadioMark isSelected={isChecked} />
    </Touchable>
  );
}
