import type { ReactElement, ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';

interface StepLayoutProps {
  title: string;
  fileName?: string;
  /** Shown above the buttons, where it is in view however far the content has scrolled. */
  errorMessage?: string | null;
  buttons: ReactNode;
  isScrollable?: boolean;
  children: ReactNode;
}

export function StepLayout({
  title,
  fileName,
  errorMessage,
  buttons,
  isScrollable,
  children,
}: StepLayoutProps): ReactElement {
  const footer = (
    <>
      {errorMessage ? <Banner tone="red" title={errorMessage} /> : null}
      {buttons}
    </>
  );
  return (
    <ScreenLayout
      header={<ScreenHeader leading="close" title={title} subtitle={fileName} />}
      footer={footer}
      isScrollable={isScrollable}
    >
      {children}
    </ScreenLayout>
  );
}
