import type { components } from '@/generated/api';

import type { HttpClient } from './httpClient';

type Schemas = components['schemas'];

export async function fetchSpecialties(http: HttpClient): Promise<Schemas['Specialty'][]> {
  const response = await http.get<Schemas['SpecialtyList']>('/specialties');

  return response.data.items;
}
