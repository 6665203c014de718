import { router } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

export function AccreditationLinks({ personId }: { personId: string }): ReactElement {
  const { t } = useTranslation('profile');

  const links = [
    { key: 'readiness', icon: ClipboardCheck, tone: 'success', href: '/readiness' },
    { key: 'education', icon: GraduationCap, tone: 'primary', href: '/education' },
    { key: 'portfolio', icon: FileArchive, tone: 'event', href: '/portfolio' },
    {
      key: 'newCycle',
      icon: CalendarSync,
      tone: 'warning',
      href: `/cycle/new?personId=${personId}`,
    },
  ] as const;

  return (
    <ListGroup title={t('accreditation.title')}>
      {links.map(({ key, icon, tone, href }) => (
        <ListRow
          key={key}
          icon={icon}
          tone={tone}
          title={t(`accreditation.${key}`)}
          subtitle={t(`accreditation.${key}Description`)}
          onPress={() => router.navigate(href)}
        />
      ))}
    </ListGroup>
  );
}
