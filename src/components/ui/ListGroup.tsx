import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Column } from './Column';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** One card with a divider between its direct children. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Column gap="sm">
      {title ? <SectionHeader variant="overline" title={title} /> : null}
      <Card variant="flush">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider isInset />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}
