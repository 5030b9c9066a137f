import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Icon, ListRow, type IconComponent } from '../ui';

interface Props {
  icon: IconComponent;
  title: string;
  url: string;
}

export default function LinkRow({ icon, title, url }: Props) {
  const openLink = useOpenLink();

  return (
    <ListRow
      role="link"
      icon={icon}
      title={title}
      indicator={<Icon icon={ArrowUpRight} size={18} color="labelTertiary" />}
      onPress={() => openLink(url)}
    />
  );
}
