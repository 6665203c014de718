import type { Translation } from '@/lib/i18n/translation';

import type { attachments as source } from '../en/attachments';

export const attachments: Translation<typeof source> = {
  sources: { camera: 'Камера', photos: 'Галерея', pdf: 'PDF' },
  photo: 'Фото',
  file: 'Файл',
  kilobytes: '{{size}} КБ',
  megabytes: '{{size}} МБ',
  viewPhoto: 'Открыть фото',
  openPdf: 'Открыть PDF',
  openFailed: 'Не удалось открыть PDF. Проверьте, есть ли на телефоне программа для просмотра.',
  replace: 'Заменить',
  replaceTitle: 'Заменить файл',
  zoomIn: 'Увеличить',
  zoomOut: 'Уменьшить',
  preparing: 'Готовим файл',
  preparingPhoto: 'Готовим фото {{photoNumber}} из {{photoCount}}',
  cameraDenied: {
    title: 'Нет доступа к камере',
    message: 'Разрешите его в настройках или выберите готовое фото.',
    action: 'Открыть настройки',
  },
  invalid: {
    unreadablePhoto: 'Не удалось прочитать фото. Выберите другое.',
    notPdf: 'Это не PDF, или файл повреждён',
    pdfTooLarge: 'Этот PDF больше 10 МБ. Выберите файл поменьше или сфотографируйте страницу.',
  },
  skippedPhotos: 'Не добавлено фото: {{skippedCount}} из {{photoCount}}',
  download: {
    offline: 'Файла ещё нет на этом телефоне. Подключитесь к сети, чтобы скачать его.',
    notUploaded: 'Телефон, на котором прикрепили файл, ещё не отправил его',
  },
  upload: {
    subject: 'Файл',
    uploading: 'Отправляется',
    rejected: 'Запись сохранена, но файл есть только на этом телефоне.',
  },
};
