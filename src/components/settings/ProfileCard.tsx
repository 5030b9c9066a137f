import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateMeMutation } from '../../api/profile';
import { useCurrentUser } from '../../store/currentUser';
import { buildTextSchema } from '../../utils/textSchema';
import { Avatar, Card, Column, Icon, Row, Text, TextFormSheet, Touchable } from '../ui';

const nameSchema = buildTextSchema({ maxLength: 100 });

export default function ProfileCard() {
  const { t } = useTranslation();
  const { name, email } = useCurrentUser();
  const [updateUser] = useUpdateMeMutation();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Touchable onPress={() => setIsEditing(true)}>
        <Card>
          <Row $gap="md">
            <Avatar name={name || email} size={48} tone="primary" />
            <Column $fill>
              <Text weight="semibold">{name || t('settings.profile.missingName')}</Text>
              <Text variant="detail" color="labelSecondary">
                {email}
              </Text>
            </Column>
            <Icon icon={ChevronRight} size={18} color="labelTertiary" />
          </Row>
        </Card>
      </Touchable>
      {isEditing && (
        <TextFormSheet
          title={t('settings.profile.title')}
          label={t('settings.profile.label')}
          hint={t('settings.profile.hint')}
          autoCapitalize="words"
          autoComplete="name"
          defaultValue={name}
          schema={nameSchema}
          onSubmit={text => updateUser({ updateUserRequest: { name: text } }).unwrap()}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
