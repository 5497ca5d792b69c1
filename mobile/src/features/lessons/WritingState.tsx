import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Skeleton } from '@/components/Skeleton';
import { useAnnouncement } from '@/components/useAnnouncement';

/** Fills the screen while the model writes a lesson. */
export function WritingState(): ReactNode {
  const { t } = useTranslation();
  const title = t('lessons.writing.title');
  useAnnouncement(title);
  return (
    <EmptyState title={title} message={t('lessons.writing.message')}>
      <Skeleton heights={[44, 44, 44]} />
    </EmptyState>
  );
}
