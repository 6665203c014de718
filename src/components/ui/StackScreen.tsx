import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { BackButton } from './BackButton';
import { Screen } from './Screen';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderContent } from './ScreenHeader';

interface StackScreenProps extends ScreenHeaderContent, ScreenBodyProps {
  fallbackHref?: Href;
  footer?: ReactNode;
}

export function StackScreen({
  title,
  subtitle,
  actions,
  fallbackHref,
  footer,
  ...body
}: StackScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        actions={actions}
        backButton={<BackButton fallbackHref={fallbackHref} />}
      />
      <ScreenBody {...body} />
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </Screen>
  );
}
