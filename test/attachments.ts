import { randomUUID } from 'node:crypto';

import { fetchFile, putFile } from '@/api/files';
import { buildFileUri } from '@/domain/attachments';
import type { CreditEntry, Person } from '@/domain/models';

import { buildCreditEntry } from './builders';
import { buildFileFormData } from './fakes/fileStore';
import type { TestUser } from './server/testUser';

/** Creates an entry as another device would. Without `content`, its file is not uploaded yet. */
export async function createEntryWithCertificate(
  user: TestUser & { person: Person },
  content?: Buffer,
): Promise<CreditEntry & { certificateUri: string }> {
  const certificateUri = buildFileUri(randomUUID());
  const entry = { ...buildCreditEntry({ personId: user.person.id }), certificateUri };

  await user.putRecords('credits', [entry]);

  if (content) {
    await putFile(user.http, certificateUri, buildFileFormData('certificate', content));
  }

  return entry;
}

export async function downloadFile(user: TestUser, fileUri?: string | null): Promise<Buffer> {
  return Buffer.from((await fetchFile(user.http, String(fileUri))).bytes);
}
