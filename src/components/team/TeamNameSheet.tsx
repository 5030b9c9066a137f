import { useTranslation } from 'react-i18next';
import { useCreateTeamMutation, useRenameTeamMutation } from '../../api/generated';
import { buildTextSchema } from '../../utils/textSchema';
import { TextFormSheet } from '../ui';

const nameSchema = buildTextSchema({ maxLength: 60 });

interface Props {
  /** Omitted to create a team. */
  currentName?: string;
  onClose: () => void;
}

export default function TeamNameSheet({ currentName, onClose }: Props) {
  const { t } = useTranslation();
  const [createTeam] = useCreateTeamMutation();
  const [renameTeam] = useRenameTeamMutation();
  const saveTeam = currentName ? renameTeam : createTeam;

  return (
    <TextFormSheet
      title={t(currentName ? 'team.manage.rename' : 'team.empty.create')}
      label={t('team.nameLabel')}
      submitLabel={t(currentName ? 'common.save' : 'team.empty.submit')}
      autoCapitalize="words"
      defaultValue={currentName}
      schema={nameSchema}
      onSubmit={name => saveTeam({ teamNameRequest: { name } }).unwrap()}
      onClose={onClose}
    />
  );
}
