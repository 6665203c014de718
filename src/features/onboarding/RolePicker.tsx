import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { OptionRow } from '@/components/ui/OptionRow';
import type { SelectableRole } from '@/domain/models';
import { PERSON_LIMITS } from '@/domain/people';

const ROLE_OPTIONS = [
  { role: 'specialist', icon: Stethoscope, tone: 'primary' },
  { role: 'hr', icon: Users, tone: 'event' },
] as const;

interface RolePickerProps {
  value: SelectableRole;
  onChange: (role: SelectableRole) => void;
}

export function RolePicker({ value, onChange }: RolePickerProps): ReactElement {
  const { t } = useTranslation('onboarding');

  return (
    <View role="radiogroup" aria-label={t('role.title')}>
      <ListGroup title={t('role.title')}>
        {ROLE_OPTIONS.map(({ role, icon, tone }) => (
          <OptionRow
            key={role}
            role="radio"
            icon={icon}
            tone={tone}
            label={t(`role.${role}`)}
            description={t(`role.${role}Description`, { limit: PERSON_LIMITS.hr })}
            isChecked={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
