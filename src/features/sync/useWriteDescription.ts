import Award from 'lucide-react-native/icons/award';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleUser from 'lucide-react-native/icons/circle-user';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import type { CollectionName } from '@/api/feeds';
import type { PutOperation, RecordIdentity, WriteOperation } from '@/api/writes';
import type { IconComponent } from '@/components/ui/Icon';
import { useCollection } from '@/data/records/useCollection';

const COLLECTION_ICONS: Record<CollectionName, IconComponent> = {
  people: CircleUser,
  credits: Award,
  plan: CalendarCheck,
  reminders: Bell,
  education: GraduationCap,
  articles: FileText,
};

// A record's id completes each of these. Plan items have no form.
const FORM_PATH_PREFIXES: Partial<Record<CollectionName, string>> = {
  people: '/person/',
  credits: '/credit/',
  reminders: '/reminder/',
  education: '/education/',
  articles: '/article-editor?id=',
};

interface NamedRecord extends RecordIdentity {
  title?: string;
  displayLabel?: string;
}

interface WriteDescription {
  icon: IconComponent;
  title: string;
  action: string;
  personName?: string;
  editHref?: string;
}

export function useWriteDescription(operation: WriteOperation): WriteDescription {
  const { t } = useTranslation('sync');
  const people = useCollection('people').listedRecords;

  function describePut({ collection, items, updateMask }: PutOperation): WriteDescription {
    const item: NamedRecord | undefined = items[0];
    const title = item?.title ?? item?.displayLabel ?? t(`subjects.${collection}`);
    const pathPrefix = FORM_PATH_PREFIXES[collection];

    return {
      icon: COLLECTION_ICONS[collection],
      title: items.length > 1 ? t('andMore', { title, moreCount: items.length - 1 }) : title,
      action: t(updateMask ? 'operations.edit' : 'operations.create'),
      personName: people.find(({ id }) => id === item?.personId)?.displayLabel,
      editHref: pathPrefix && item && pathPrefix + item.id,
    };
  }

  switch (operation.type) {
    case 'put':
      return describePut(operation);
    case 'delete':
      return {
        icon: COLLECTION_ICONS[operation.collection],
        title: t(`subjects.${operation.collection}`),
        action: t('operations.delete'),
      };
    case 'setRole':
      return { icon: CircleUser, title: t('subjects.role'), action: t('operations.edit') };
    case 'sendMessage':
      return {
        icon: MessageCircle,
        title: operation.message.body,
        action: t('operations.send'),
        editHref: `/thread/${operation.threadId}`,
      };
  }
}
