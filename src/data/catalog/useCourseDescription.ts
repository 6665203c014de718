import { useEffect, useState } from 'react';

import { useAccountScope } from '@/data/account/AccountScopeContext';
import type { CourseSummary } from '@/domain/courses';

type DescriptionState = { status: 'loading' | 'failed' } | { status: 'loaded'; text: string };

interface DescriptionRead {
  description: DescriptionState;
  retryRead: () => void;
}

/** Reads from the catalog's pages. A query would persist a second copy of each description. */
export function useCourseDescription(course: CourseSummary): DescriptionRead {
  const { catalog } = useAccountScope();
  const [description, setDescription] = useState<DescriptionState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;

    catalog.readDescription(course.id).then(
      (text) => isCurrent && setDescription({ status: 'loaded', text }),
      () => isCurrent && setDescription({ status: 'failed' }),
    );

    return () => {
      isCurrent = false;
    };
  }, [catalog, course, attemptCount]);

  return { description, retryRead: () => setAttemptCount(attemptCount + 1) };
}
