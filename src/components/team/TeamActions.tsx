import LogOut from 'lucide-react-native/icons/log-out';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDissolveTeamMutation,
  useLeaveTeamMutation,
  type TeamResponse,
} from '../../api/generated';
import { AsyncConfirmDialog, ListCard, ListRow, Section } from '../ui';
import TeamNameSheet from './TeamNameSheet';

interface Props {
  team: TeamResponse;
}

export default function TeamActions({ team }: Props) {
  const { t } = useTranslation();
  const [dissolveTeam] = useDissolveTeamMutation();
  const [leaveTeam] = useLeaveTeamMutation();
  const [overlay, setOverlay] = useState<'rename' | 'exit' | null>(null);
  const isOwner = team.role === 'owner';
  const exitKind = isOwner ? 'dissolve' : 'leave';
  const exitTeam = isOwner ? dissolveTeam : leaveTeam;

  return (
    <Section
      title={t('team.title')}
      footnote={isOwner ? t('team.manage.ownerFootnote') : undefined}
    >
      <ListCard>
        {team.role !== 'member' && (
          <ListRow
            icon={PenLine}
            title={t('team.manage.rename')}
            onPress={() => setOverlay('rename')}
          />
        )}
        <ListRow
          icon={isOwner ? Trash2 : LogOut}
          tone="error"
          title={t(`team.manage.${exitKind}`)}
          titleColor="error"
          indicator={null}
          onPress={() => setOverlay('exit')}
        />
      </ListCard>
      {overlay === 'rename' && (
        <TeamNameSheet currentName={team.name} onClose={() => setOverlay(null)} />
      )}
      {overlay === 'exit' && (
        <AsyncConfirmDialog
          title={t(`team.manage.${exitKind}Title`, { team: team.name })}
          message={t(`team.manage.${exitKind}Message`)}
          confirmLabel={t(`team.manage.${exitKind}Confirm`)}
          isDestructive
          onConfirm={() => exitTeam().unwrap()}
          onClose={() => setOverlay(null)}
        />
      )}
    </Section>
  );
}
