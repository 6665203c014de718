import type { Translation } from '@/lib/i18n/translation';

import type { onboarding as source } from '../en/onboarding';

export const onboarding: Translation<typeof source> = {
  title: 'Знакомство',
  role: {
    title: 'Для чего вам Pentad?',
    specialist: 'Я специалист',
    specialistDescription: 'Веду учёт своих баллов',
    hr: 'Я из отдела кадров',
    hrDescription: 'До {{limit}} сотрудников',
  },
  hrSection: 'Первый сотрудник',
  hrHint: 'Остальных можно добавить позже: по одному или из таблицы.',
  submit: 'Составить план',
};
