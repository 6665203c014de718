import type { ReactElement } from 'react';

import { Screen } from './Screen';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenHeader, type ScreenHeaderContent } from './ScreenHeader';

export function TabScreen({
  title,
  subtitle,
  actions,
  ...body
}: ScreenHeaderContent & ScreenBodyProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle} actions={actions} />
      <ScreenBody {...body} />
    </Screen>
  );
}
