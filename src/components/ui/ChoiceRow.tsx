import ListRow from './ListRow';
import RadioMark from './RadioMark';

interface Props {
  title: string;
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
}

export default function ChoiceRow({ isSelected, ...rowProps }: Props) {
  return (
    <ListRow
      {...rowProps}
      variant="setting"
      role="radio"
      aria-checked={isSelected}
      indicator={<RadioMark isSelected={isSelected} />}
    />
  );
}
