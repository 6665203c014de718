import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from './Card';
import { Column } from './Column';
import { Row } from './Row';
import { Skeleton } from './Skeleton';

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <Column accessible role="progressbar" aria-label={t('loading')} gap="md">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={52} height={52} radius="control" />
            <Column flex={1} gap="sm">
              <Skeleton width={index % 2 === 0 ? '85%' : '65%'} />
              <Skeleton width="45%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
