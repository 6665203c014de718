import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useDeletePerson } from '@/components/useDeletePerson';
import type { Person } from '@/domain/models';

interface DeletePersonButtonProps {
  person: Person;
  onDeleted: () => void;
}

export function DeletePersonButton({ person, onDeleted }: DeletePersonButtonProps): ReactElement {
  const { t } = useTranslation('person');
  const deletePerson = useDeletePerson(person, onDeleted);

  return (
    <IconButton icon={Trash} color="danger" label={t('deletion.action')} onPress={deletePerson} />
  );
}
