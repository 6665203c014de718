import type { Translation } from '@/lib/i18n/translation';

import type { auth as source } from '../en/auth';

export const auth: Translation<typeof source> = {
  tagline: 'Пять лет баллов НМО под контролем',
  benefits: {
    shortfall: 'Учёт баллов и сроков',
    catalog: 'Курсы по специальности',
    support: 'Бесплатные консультации',
  },
  email: {
    label: 'Электронная почта',
    placeholder: 'name@example.com',
    required: 'Укажите почту',
    invalid: 'Укажите адрес вида name@example.com',
    submit: 'Получить код',
    hint: 'Мы пришлём код из шести цифр.',
  },
  code: {
    title: 'Проверьте почту',
    sentTo: 'Мы отправили код на адрес',
    label: 'Код из шести цифр',
    incomplete: 'Введите все шесть цифр',
    invalid: 'Код неверный или устарел',
    submit: 'Войти',
    hint: 'Код действует 10 минут. Если письма нет, проверьте папку «Спам».',
    resend: 'Отправить новый код',
    resendTimer: 'Новый код можно запросить через {{time}}',
    resent: 'Мы отправили новый код',
    changeEmail: 'Указать другую почту',
  },
  locked_one: 'Слишком много неверных кодов. Повторите через {{count}} минуту.',
  locked_few: 'Слишком много неверных кодов. Повторите через {{count}} минуты.',
  locked_many: 'Слишком много неверных кодов. Повторите через {{count}} минут.',
  locked_other: 'Слишком много неверных кодов. Повторите через {{count}} минуты.',
  sessionExpired: {
    title: 'Войдите снова',
    message: 'Сеанс завершён. Войдите с той же почтой, и мы отправим оставшиеся изменения.',
  },
  accountDeleted: { title: 'Аккаунт удалён', message: 'Его данные стёрты с этого телефона.' },
  changeLanguage: 'Язык: {{language}}',
};
