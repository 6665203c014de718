import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KIND_APPEARANCE } from '@/components/courseAppearance';
import { ListGroup } from '@/components/ui/ListGroup';
import type { Readiness } from '@/domain/readiness';

import { CertificateRow } from './CertificateRow';
import { TargetRow } from './TargetRow';

interface ChecklistProps {
  readiness: Readiness;
  onAddEntry: () => void;
}

export function Checklist({ readiness, onAddEntry }: ChecklistProps): ReactElement {
  const { t } = useTranslation('readiness');
  const { progress } = readiness;

  // No upcoming course can count toward a cycle that has ended.
  const hasEnded = progress.phase === 'ended';
  const recordAction = { label: t('recordTraining'), onPress: onAddEntry };
  const planAction = {
    label: t('checklist.findCourses'),
    onPress: () => router.dismissTo('/plan?scope=cycle'),
  };
  const catalogAction = {
    label: t('checklist.findPrograms'),
    onPress: () => router.dismissTo('/catalog?kind=program'),
  };

  return (
    <ListGroup title={t('checklist.title')}>
      <TargetRow
        icon={Award}
        title={t('checklist.cyclePoints')}
        earnedPoints={progress.earnedPoints}
        target={progress.cycleTarget}
        action={hasEnded ? recordAction : planAction}
      />
      {readiness.programTarget > 0 && (
        <TargetRow
          icon={KIND_APPEARANCE.program.icon}
          title={t('checklist.programPoints')}
          earnedPoints={progress.programPoints}
          target={readiness.programTarget}
          action={hasEnded ? recordAction : catalogAction}
        />
      )}
      {progress.earnedPoints > 0 && (
        <CertificateRow entriesWithoutCertificate={readiness.entriesWithoutCertificate} />
      )}
    </ListGroup>
  );
}
