import Cloud from 'lucide-react-native/icons/cloud';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Headset from 'lucide-react-native/icons/headset';
import Image from 'lucide-react-native/icons/image';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { StackScreen } from '@/components/ui/StackScreen';

const SECTIONS = [
  {
    key: 'storage',
    tone: 'primary',
    topics: [
      { key: 'account', icon: Cloud },
      { key: 'device', icon: Smartphone },
      { key: 'photos', icon: Image },
    ],
  },
  {
    key: 'access',
    tone: 'event',
    topics: [
      { key: 'owner', icon: User },
      { key: 'consultants', icon: Headset },
      { key: 'operator', icon: Server },
    ],
  },
  {
    key: 'control',
    tone: 'success',
    topics: [
      { key: 'export', icon: FileArchive },
      { key: 'deletion', icon: Trash },
    ],
  },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'privacy' });

  return (
    <StackScreen title={t('title')} subtitle={t('subtitle')} fallbackHref="/profile">
      <Banner
        tone="success"
        icon={ShieldCheck}
        title={t('summary')}
        message={t('summaryDescription')}
      />
      {SECTIONS.map((section) => (
        <ListGroup key={section.key} title={t(section.key)}>
          {section.topics.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              tone={section.tone}
              title={t(`${key}.title`)}
              subtitle={t(`${key}.body`)}
            />
          ))}
        </ListGroup>
      ))}
    </StackScreen>
  );
}
