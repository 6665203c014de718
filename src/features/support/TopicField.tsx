import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import type { ThreadTopic } from '@/domain/models';

import { TOPIC_APPEARANCES } from './topicAppearance';

interface TopicFieldProps {
  topics: readonly ThreadTopic[];
  value: ThreadTopic | undefined;
  error: string | undefined;
  onChange: (topic: ThreadTopic) => void;
}

export function TopicField({ topics, value, error, onChange }: TopicFieldProps): ReactElement {
  const { t } = useTranslation('support');

  return (
    <Field label={t('topic')} error={error}>
      <ChipGroup role="radiogroup" aria-label={t('topic')}>
        {topics.map((topic) => (
          <Chip
            key={topic}
            role="radio"
            icon={TOPIC_APPEARANCES[topic].icon}
            label={t(`topics.${topic}`)}
            isSelected={topic === value}
            onPress={() => onChange(topic)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
