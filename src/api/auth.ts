import type { components } from '@/generated/api';

import type { HttpClient } from './httpClient';

type Schemas = components['schemas'];

export async function requestCode(http: HttpClient, body: Schemas['CodeRequest']): Promise<void> {
  await http.post('/auth/code', body);
}

export async function verifyCode(
  http: HttpClient,
  body: Schemas['VerifyRequest'],
): Promise<Schemas['VerifyResult']> {
  const response = await http.post<Schemas['VerifyResult']>('/auth/verify', body);

  return response.data;
}

export async function refreshToken(http: HttpClient): Promise<string> {
  const response = await http.post<Schemas['RefreshResult']>('/auth/refresh');

  return response.data.token;
}

export async function signOut(http: HttpClient, token: string): Promise<void> {
  await http.post('/auth/sign-out', undefined, { headers: { Authorization: `Bearer ${token}` } });
}

export async function fetchAccount(http: HttpClient): Promise<Schemas['Account']> {
  const response = await http.get<Schemas['Account']>('/account');

  return response.data;
}

export async function deleteAccount(http: HttpClient): Promise<void> {
  await http.delete('/account');
}
