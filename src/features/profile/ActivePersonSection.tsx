import type { ReactElement } from 'react';

import { NoPersonState } from '@/components/NoPersonState';
import { Card } from '@/components/ui/Card';
import type { Person } from '@/domain/models';

import { AccreditationLinks } from './AccreditationLinks';
import { PersonCard } from './PersonCard';

export function ActivePersonSection({ person }: { person: Person | undefined }): ReactElement {
  if (!person) {
    return (
      <Card variant="summary">
        <NoPersonState isCompact />
      </Card>
    );
  }

  return (
    <>
      <PersonCard person={person} />
      <AccreditationLinks personId={person.id} />
    </>
  );
}
