import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';
import { Icon, ListRow, type IconComponent } from '../ui';

interface Props {
  icon: IconComponent;
  title: string;
  url: string;
}

export default function LinkRow({ icon, title, url }: Props) {
  const { links } = useServices();
  const { showError } = useToast();

  return (
    <ListRow
      role="link"
      icon={icon}
      title={title}
      indicator={<Icon icon={ArrowUpRight} size={18} color="labelTertiary" />}
      onPress={() => links.openUrl(url).catch(showError)}
    />
  );
}
