import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { IconButton } from './ui/IconButton';
import { type Deletion, useDeletionRequest } from './useDeletionRequest';

interface DeleteButtonProps {
  label: string;
  deletion: Deletion;
  onDeleted: () => void;
}

/** The header action of a form that edits a record. */
export function DeleteButton({ label, deletion, onDeleted }: DeleteButtonProps): ReactElement {
  const requestDeletion = useDeletionRequest(deletion, onDeleted);

  return <IconButton icon={Trash} color="danger" label={label} onPress={requestDeletion} />;
}
