import Award from 'lucide-react-native/icons/award';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleUser from 'lucide-react-native/icons/circle-user';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/ui/DetailRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { useCollection } from '@/data/records/useCollection';
import { useThreads } from '@/data/support/useThreads';
import { getAttachedFileUri } from '@/domain/attachments';
import { useFormatters } from '@/lib/format/useFormatters';

/** Lists how many records of each kind the account holds, unsent ones included. */
export function RecordCounts(): ReactElement | null {
  const { t } = useTranslation('settings');
  const { formatNumber } = useFormatters();
  const people = useCollection('people').listedRecords;
  const entries = useCollection('credits').listedRecords;
  const education = useCollection('education').listedRecords;
  const planItems = useCollection('plan').listedRecords.filter(
    ({ status }) => status !== 'dropped',
  );
  const reminders = useCollection('reminders').listedRecords;
  const threads = useThreads();

  // The parts of a split entry share one file.
  const fileUris = new Set([...entries, ...education].map(getAttachedFileUri).filter(Boolean));

  const rows = [
    { kind: 'people', icon: CircleUser, count: people.length },
    { kind: 'credits', icon: Award, count: entries.length },
    { kind: 'files', icon: Paperclip, count: fileUris.size },
    { kind: 'education', icon: GraduationCap, count: education.length },
    { kind: 'plan', icon: CalendarCheck, count: planItems.length },
    { kind: 'reminders', icon: Bell, count: reminders.length },
    { kind: 'threads', icon: MessageCircle, count: threads.length },
  ] as const;
  const visibleRows = rows.filter(({ count }) => count > 0);

  if (visibleRows.length === 0) {
    return null;
  }

  return (
    <ListGroup title={t('deletion.lost')}>
      {visibleRows.map(({ kind, icon, count }) => (
        <DetailRow
          key={kind}
          icon={icon}
          label={t(`deletion.records.${kind}`)}
          value={formatNumber(count)}
        />
      ))}
    </ListGroup>
  );
}
