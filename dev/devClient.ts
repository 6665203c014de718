import axios from 'axios';

import type { Role, Schemas } from '../src/domain/models';

export interface TestLogin {
  label: string;
  email: string;
}

export interface Mail {
  to: string;
  subject: string;
  body: string;
  code?: string;
  sentAt: string;
}

/** The routes that only the dev servers have. */
export interface DevClient {
  listTestLogins: () => Promise<TestLogin[]>;
  /** Lists the mail to `email`, or all mail, newest first. */
  listMail: (email?: string) => Promise<Mail[]>;
  createSession: (email: string, role?: Role) => Promise<Schemas['VerifyResult']>;
  importCatalog: (csv: string) => Promise<void>;
  archiveCourse: (code: string) => Promise<void>;
}

export function createDevClient(apiUrl: string): DevClient {
  const http = axios.create({ baseURL: `${apiUrl}/dev` });

  return {
    listTestLogins: async () => (await http.get<{ items: TestLogin[] }>('/logins')).data.items,
    listMail: async (email) =>
      (await http.get<{ items: Mail[] }>('/mailbox', { params: { email } })).data.items,
    createSession: async (email, role) =>
      (await http.post<Schemas['VerifyResult']>('/sessions', { email, role })).data,
    importCatalog: async (csv) => {
      await http.post('/catalog', csv, { headers: { 'Content-Type': 'text/csv' } });
    },
    archiveCourse: async (code) => {
      await http.post('/catalog/archive', { code });
    },
  };
}
