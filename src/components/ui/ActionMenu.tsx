import type { Action } from './action';
import type { IconComponent } from './Icon';
import ListCard from './ListCard';
import ListRow from './ListRow';
import Sheet from './Sheet';

export interface MenuAction extends Action {
  icon: IconComponent;
  detail?: string;
  value?: string;
  isDestructive?: boolean;
}

interface Props {
  title: string;
  actions: MenuAction[];
  /** Also called when an action is chosen, before its `onPress`. */
  onClose: () => void;
}

export default function ActionMenu({ title, actions, onClose }: Props) {
  function handleSelect(action: MenuAction) {
    onClose();
    // iOS cannot present the action's own modal in the frame that dismisses this one.
    requestAnimationFrame(() => action.onPress());
  }

  return (
    <Sheet title={title} onClose={onClose} isPadded={false}>
      <ListCard>
        {actions.map(action => (
          <ListRow
            key={action.label}
            variant="setting"
            icon={action.icon}
            tone={action.isDestructive ? 'error' : 'primary'}
            title={action.label}
            titleColor={action.isDestructive ? 'error' : 'label'}
            detail={action.detail}
            value={action.value}
            indicator={null}
            onPress={() => handleSelect(action)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
