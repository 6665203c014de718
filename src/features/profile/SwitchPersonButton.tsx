import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonSheet } from '@/components/PersonSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useSheet } from '@/components/ui/useSheet';
import type { Person } from '@/domain/models';

export function SwitchPersonButton({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation('person');
  const sheet = useSheet();

  return (
    <>
      <IconButton
        icon={ChevronsUpDown}
        variant="tinted"
        label={t('switcher.label', { name: person.displayLabel })}
        onPress={sheet.open}
      />
      <PersonSheet {...sheet.props} person={person} />
    </>
  );
}
