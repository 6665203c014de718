import type { Translation } from '@/lib/i18n/translation';

import type { education as source } from '../en/education';

export const education: Translation<typeof source> = {
  title: 'Образование',
  newTitle: 'Добавить документ',
  editTitle: 'Изменить документ',
  kinds: { diploma: 'Диплом', certification: 'Сертификат', retraining: 'Переподготовка' },
  sections: { diploma: 'Дипломы', certification: 'Сертификаты', retraining: 'Переподготовка' },
  descriptions: {
    diploma: 'Колледж, вуз, интернатура или ординатура',
    certification: 'Сертификат специалиста или аккредитация',
    retraining: 'Профессиональная переподготовка по новой специальности',
  },
  empty: {
    title: 'Документов пока нет',
    message: 'Дипломы, сертификаты и переподготовка, добавленные здесь, войдут в портфолио.',
  },
  fields: {
    kind: 'Тип',
    title: 'Название',
    titlePlaceholder: 'Специальность, квалификация',
    issuedOn: 'Дата выдачи',
    institution: 'Учреждение',
    documentNumber: 'Номер',
    scan: 'Скан',
  },
  errors: { titleRequired: 'Введите название' },
  saved: 'Документ сохранён',
  delete: {
    action: 'Удалить документ',
    title: 'Удалить документ?',
    message: 'Документ «{{title}}» будет удалён без возможности восстановления.',
    messageWithScan:
      'Документ «{{title}}» и его скан будут удалены без возможности восстановления.',
    done: 'Документ удалён',
  },
};
