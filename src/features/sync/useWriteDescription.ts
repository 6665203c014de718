import Award from 'lucide-react-native/icons/award';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleUser from 'lucide-react-native/icons/circle-user';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import type { CollectionName } from '@/api/feeds';
import type { PutOperation, RecordIdentity } from '@/api/writes';
import type { IconComponent } from '@/components/ui/Icon';
import { useAccountScope } from '@/data/account/AccountScopeContext';
import { useCatalog } from '@/data/catalog/useCatalog';
import type { QueuedWrite } from '@/data/queue/queuedWrite';
import { findRejectedItem } from '@/data/queue/rejectedItem';
import { useCollection } from '@/data/records/useCollection';
import { getCachedFeed } from '@/data/sync/feedCache';
import { countGroups, getUnsplitTitle } from '@/domain/splitGroups';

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
  courseId?: string | null;
}

interface WriteDescription {
  icon: IconComponent;
  title: string;
  action: string;
  personName?: string;
  editHref?: string;
}

export function useWriteDescription({ operation, failure }: QueuedWrite): WriteDescription {
  const { t } = useTranslation('sync');
  const { queryClient } = useAccountScope();
  const { coursesById } = useCatalog().index;
  const people = useCollection('people').listedRecords;
  const entries = useCollection('credits').records;

  function describeRecord(
    collection: CollectionName,
    record: NamedRecord | undefined,
  ): Omit<WriteDescription, 'action'> {
    const title = record?.title && getUnsplitTitle({ ...record, title: record.title });
    const course = collection === 'plan' ? coursesById.get(record?.courseId ?? '') : undefined;

    return {
      icon: COLLECTION_ICONS[collection],
      title: title ?? record?.displayLabel ?? course?.title ?? t(`subjects.${collection}`),
      personName: people.find(({ id }) => id === record?.personId)?.displayLabel,
    };
  }

  function describePut({ collection, items, updateMask }: PutOperation): WriteDescription {
    const item = (failure && findRejectedItem(items, failure, entries)) ?? items[0];
    const { title, ...description } = describeRecord(collection, item);
    const moreCount = countGroups(items) - 1;
    const pathPrefix = FORM_PATH_PREFIXES[collection];

    return {
      ...description,
      title: moreCount > 0 ? t('andMore', { title, moreCount }) : title,
      action: t(updateMask ? 'operations.edit' : 'operations.create'),
      editHref: pathPrefix && item && pathPrefix + item.id,
    };
  }

  // The cache holds a record until the server has deleted it.
  function describeDeletion(collection: CollectionName, recordId: string): WriteDescription {
    const record = getCachedFeed(queryClient, collection).records.find(({ id }) => id === recordId);

    return { ...describeRecord(collection, record), action: t('operations.delete') };
  }

  switch (operation.type) {
    case 'put':
      return describePut(operation);
    case 'delete':
      return describeDeletion(operation.collection, operation.recordId);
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
