import type { Tone } from '../../theme';
import type { IconComponent } from './Icon';
import ListRow from './ListRow';
import Toggle from './Toggle';

interface Props {
  title: string;
  detail?: string;
  icon?: IconComponent;
  tone?: Tone;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export default function ToggleRow({ isOn, onChange, isDisabled, ...rowProps }: Props) {
  return (
    <ListRow
      {...rowProps}
      variant="setting"
      titleColor={isDisabled ? 'labelTertiary' : 'label'}
      trailing={
        <Toggle label={rowProps.title} isOn={isOn} onChange={onChange} isDisabled={isDisabled} />
      }
    />
  );
}
