import type { CollectionName } from '@/api/feeds';
import type { SyncState } from '@/data/queue/queuedWrite';
import type {
  Article,
  CreditEntry,
  EducationRecord,
  Person,
  PlanItem,
  Reminder,
} from '@/domain/models';

export interface CollectionRecords {
  people: Person;
  credits: CreditEntry;
  plan: PlanItem;
  reminders: Reminder;
  education: EducationRecord;
  articles: Article;
}

/** The collections whose records belong to a person. */
export type PersonCollectionName = Exclude<CollectionName, 'people' | 'articles'>;

export interface Collection<Item> {
  /** The cached records with the pending writes applied. Totals use these. */
  records: readonly Item[];
  /** `records` with the Failed writes, and those that they block, applied too. Lists show these. */
  listedRecords: readonly Item[];
  /** Has an entry for each record id that an unsent write changes. */
  syncStates: ReadonlyMap<string, SyncState>;
}
